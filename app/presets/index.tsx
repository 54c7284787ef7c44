export { PresetsScreen as default } from "../../views/presets/PresetsScreen";
