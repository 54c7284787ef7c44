import { createContext, use } from "react";

/** True in a screen that was mounted ahead of time and has not been opened yet. */
export const PreloadContext = createContext(false);

export const useIsPreloaded = (): boolean => use(PreloadContext);
