export { LicencesScreen as default } from "../views/settings/LicencesScreen";
