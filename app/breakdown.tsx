export { BreakdownScreen as default } from "../views/stats/breakdown/BreakdownScreen";
