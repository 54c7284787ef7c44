export { MatchEditScreen as default } from "../../views/match/MatchEditScreen";
