export { PowerScreen as default } from "../../views/match/PowerScreen";
