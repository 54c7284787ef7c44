export { PasteItemsScreen as default } from "../../views/catalogue/PasteItemsScreen";
