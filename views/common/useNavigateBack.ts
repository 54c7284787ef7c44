import { router, useNavigation } from "expo-router";

/** The returned function goes to Home if a link opened the screen and there is nothing to go back to. */
export const useNavigateBack = () => {
  const navigation = useNavigation();
  // Unlike `router.back`, `goBack` does not wait for a render.
  return () => (navigation.getState()?.index === 0 ? router.replace("/") : navigation.goBack());
};
