export { RotationScreen as default } from "../views/rotation/RotationScreen";
