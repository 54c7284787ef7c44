export { StageRuleScreen as default } from "../views/stats/grid/StageRuleScreen";
