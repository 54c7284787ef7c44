import { type ReactNode, createContext, use, useCallback, useEffect, useState } from "react";
import { InputBlocker } from "../../components";

const DOUBLE_TAP_INTERVAL_MS = 350;

const BlockInputContext = createContext<(durationMs?: number) => void>(() => undefined);

/** Returns a function that blocks input briefly. Call it when a tap replaces what is under it. */
export const useInputBlock = () => use(BlockInputContext);

export const DoubleTapGuard = ({ children }: { children: ReactNode }) => {
  const [block, setBlock] = useState<{ durationMs: number }>();
  const blockInput = useCallback(
    (durationMs = DOUBLE_TAP_INTERVAL_MS) => setBlock({ durationMs }),
    [],
  );
  useEffect(() => {
    if (!block) return undefined;
    const timer = setTimeout(() => setBlock(undefined), block.durationMs);
    return () => clearTimeout(timer);
  }, [block]);

  return (
    <BlockInputContext value={blockInput}>
      {children}
      {block && <InputBlocker />}
    </BlockInputContext>
  );
};
