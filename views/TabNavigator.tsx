import { Tabs } from "expo-router/js-tabs";
import { useTapGuard } from "../components";
import { PreloadBoundary } from "./shell/PreloadBoundary";
import { TABS, TabBar } from "./shell/TabBar";

export const TabNavigator = () => {
  const { stopForwarding } = useTapGuard();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: stopForwarding }}
      screenLayout={({ children }) => <PreloadBoundary>{children}</PreloadBoundary>}
      tabBar={({ state, navigation }) => (
        <TabBar selectedRoute={state.routes[state.index].name} onSelect={navigation.navigate} />
      )}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
};
