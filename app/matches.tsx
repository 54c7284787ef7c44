export { MatchesScreen as default } from "../views/history/MatchesScreen";
