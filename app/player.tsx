export { PlayerScreen as default } from "../views/settings/PlayerScreen";
