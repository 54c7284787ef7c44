import { useEffectEvent, useLayoutEffect, useRef } from "react";

/** Calls `onChange` before a changed `value` is drawn, but not on mount. */
export const useChangeEffect = (value: unknown, onChange: () => void) => {
  const handleChange = useEffectEvent(onChange);
  const previousValueRef = useRef(value);
  useLayoutEffect(() => {
    if (previousValueRef.current !== value) handleChange();
    previousValueRef.current = value;
  }, [value]);
};
