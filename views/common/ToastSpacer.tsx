import { useSyncExternalStore } from "react";
import { View } from "react-native";
import { useFocusedSelector } from "./storeHooks";
import { type ToastLayout, useToastAnchor } from "./toastLayout";

/** Keeps the toast's place free while it is shown, so that it never covers a control. */
export const ToastSpacer = ({
  toastLayout,
  bottom,
}: {
  toastLayout: ToastLayout;
  /** Undefined until it has been measured. */
  bottom: number | undefined;
}) => {
  useToastAnchor(toastLayout, bottom);
  const height = useSyncExternalStore(toastLayout.height.subscribe, toastLayout.height.getValue);
  const isShown = useFocusedSelector((state) => state.undo !== null);
  return isShown && <View style={{ height }} />;
};
