export { AddItemScreen as default } from "../../views/catalogue/AddItemScreen";
