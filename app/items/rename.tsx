export { RenameItemScreen as default } from "../../views/catalogue/RenameItemScreen";
