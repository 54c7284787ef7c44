export { NotFoundScreen as default } from "../views/common/NotFoundScreen";
