import { useEffect, useEffectEvent, useRef } from "react";

/** Calls `onChange` whenever `value` changes, but not on mount. */
export const useChangeEffect = (value: unknown, onChange: () => void) => {
  const handleChange = useEffectEvent(onChange);
  const previousValueRef = useRef(value);
  useEffect(() => {
    if (previousValueRef.current !== value) handleChange();
    previousValueRef.current = value;
  }, [value]);
};
