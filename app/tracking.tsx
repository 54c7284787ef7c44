export { TrackingScreen as default } from "../views/settings/TrackingScreen";
