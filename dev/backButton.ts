import { BackHandler } from "react-native";

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes the Escape key stand in for Android's Back, which react-native-web does not implement. */
export const emulateBackButton = () => {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const handleKey = ({ key, timeStamp }: KeyboardEvent) => {
    if (key === "Escape") Array.from(listeners).at(-1)?.({ type: "hardwareBackPress", timeStamp });
  };
  document.addEventListener("keydown", handleKey, true);
};
