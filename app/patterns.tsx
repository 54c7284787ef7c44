export { PatternsScreen as default } from "../views/stats/patterns/PatternsScreen";
