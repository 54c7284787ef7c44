import { useIsFocused } from "expo-router";
import { createContext, useId, useLayoutEffect } from "react";
import type { Observable } from "../../utils/Observable";

export interface ToastAnchor {
  screenId: string;
  /** The offset from the bottom of the window. Undefined hides the toast. */
  bottom: number | undefined;
}

/** The layout that the floating toast shares with the screens below it. */
export interface ToastLayout {
  /** One for each mounted screen that has had the focus, the most recently focused last. */
  anchors: Observable<ToastAnchor[]>;
  height: Observable<number>;
}

export const ToastLayoutContext = createContext<ToastLayout | null>(null);

const removeAnchor = ({ anchors }: ToastLayout, screenId: string) =>
  anchors.setValue(anchors.getValue().filter((anchor) => anchor.screenId !== screenId));

export const useToastAnchor = (toastLayout: ToastLayout, bottom: ToastAnchor["bottom"]) => {
  const screenId = useId();
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isFocused) return;
    removeAnchor(toastLayout, screenId);
    toastLayout.anchors.setValue([...toastLayout.anchors.getValue(), { screenId, bottom }]);
  }, [toastLayout, screenId, isFocused, bottom]);
  useLayoutEffect(() => () => removeAnchor(toastLayout, screenId), [toastLayout, screenId]);
};
