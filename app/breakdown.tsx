export { BreakdownScreen as default } from "../views/stats/BreakdownScreen";
