export { PresetEditScreen as default } from "../../views/presets/PresetEditScreen";
