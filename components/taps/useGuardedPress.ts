import { createContext, use, useLayoutEffect, useRef } from "react";
import type { TapGuard } from "./TapGuard";

export const TapGuardContext = createContext<TapGuard | null>(null);

export const useTapGuard = (): TapGuard => {
  const guard = use(TapGuardContext);
  if (!guard) throw new Error("useTapGuard requires a TapGuardContext provider");
  return guard;
};

/** Wraps the press handler of a control. Pass undefined while the control is disabled. */
export const useGuardedPress = (onPress: (() => void) | undefined) => {
  const guard = useTapGuard();
  const targetRef = useRef(onPress);
  useLayoutEffect(() => {
    targetRef.current = onPress;
    return () => {
      targetRef.current = undefined;
    };
  }, [onPress]);
  return () => guard.handlePress(targetRef);
};

/** Tells the guard that the caller covers other controls for as long as it is mounted. */
export const useGuardedLayer = () => {
  const { stopForwarding } = useTapGuard();
  useLayoutEffect(() => {
    stopForwarding();
    return stopForwarding;
  }, [stopForwarding]);
};
