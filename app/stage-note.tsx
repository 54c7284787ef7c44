export { StageNoteScreen as default } from "../views/briefing/StageNoteScreen";
