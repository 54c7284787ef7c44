import { useIsFocused } from "expo-router";
import { createContext, use, useLayoutEffect } from "react";
import type { Observable } from "../../utils/Observable";

/** The toast lies above the navigator. Through this, it and the screen below it agree on its place. */
export interface ToastLayout {
  /** From the bottom of the window. Undefined hides the toast. */
  bottom: Observable<number | undefined>;
  height: Observable<number>;
}

export const ToastLayoutContext = createContext<ToastLayout | null>(null);

/** Places the toast from when the caller's screen is focused until another screen does so. */
export const useToastAnchor = (bottom: number | undefined) => {
  const toastLayout = use(ToastLayoutContext);
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (isFocused) toastLayout?.bottom.setValue(bottom);
  }, [toastLayout, isFocused, bottom]);
};
