export { TabNavigator as default } from "../../views/TabNavigator";
