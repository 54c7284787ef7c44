export { RotationScreen as default } from "../views/RotationScreen";
