export { PlayerSetupScreen as default } from "../views/PlayerSetupScreen";
