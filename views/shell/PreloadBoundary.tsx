import { useIsFocused } from "expo-router";
import { type ReactNode, startTransition, useEffect, useState } from "react";
import { PreloadContext } from "../common/preloading";

/** Mounts a preloaded screen as a transition, so that a tap can interrupt its first render. */
export const PreloadBoundary = ({ children }: { children: ReactNode }) => {
  const isFocused = useIsFocused();
  const [wasOpened, setWasOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setWasOpened(true);

  const [isMounted, setIsMounted] = useState(isFocused);
  useEffect(() => {
    if (!isMounted) startTransition(() => setIsMounted(true));
  }, [isMounted]);

  return <PreloadContext value={!wasOpened}>{(wasOpened || isMounted) && children}</PreloadContext>;
};
