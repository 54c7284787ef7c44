export { CatalogueScreen as default } from "../../views/catalogue/CatalogueScreen";
