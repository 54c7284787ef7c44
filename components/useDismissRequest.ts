import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import { useEscapeKey } from "./browserAccessibility";

/** While mounted, sends Android's Back and the Escape key to `onRequest`, not to the router. */
export const useDismissRequest = (onRequest: () => void) => {
  useEscapeKey(onRequest);
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onRequest();
      return true;
    });
    return () => subscription.remove();
  }, [onRequest]);
};
