export { BriefingScreen as default } from "../views/briefing/BriefingScreen";
