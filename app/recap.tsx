export { RecapScreen as default } from "../views/recap/RecapScreen";
