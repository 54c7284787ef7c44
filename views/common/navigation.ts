import { router } from "expo-router";

/** Goes to Home if a link opened the current screen and there is nothing to go back to. */
export const navigateBack = () => {
  if (router.canGoBack()) router.back();
  else router.replace("/");
};
