export { QuickEntryScreen as default } from "../../views/match/QuickEntryScreen";
