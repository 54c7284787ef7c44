export { PastMatchScreen as default } from "../../views/match/PastMatchScreen";
