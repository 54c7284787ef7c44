export { RootNavigator as default } from "../views/RootNavigator";
