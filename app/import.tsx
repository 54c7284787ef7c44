export { ImportScreen as default } from "../views/import/ImportScreen";
