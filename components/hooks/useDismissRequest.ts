import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While mounted, sends Android's Back to `onRequest`, not to the router. */
export const useDismissRequest = (onRequest: () => void) => {
  const handleRequest = useEffectEvent(onRequest);
  // Subscribes only once, because the newest subscription gets the event and must be the top layer's.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleRequest();
      return true;
    });
    return () => subscription.remove();
  }, []);
};
