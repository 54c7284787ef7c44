import { router, useIsFocused, useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import type { Documents } from "../../models/database";
import { hasSelectableItems } from "../../models/entities/catalogue";
import { useAppSelector, useDocuments } from "../common/storeHooks";
import { getQuickEntryLink } from "./quickEntryLink";

// Longer than the transition that uncovers Home.
const FORM_DELAY_MS = 300;
// Long enough for the previous screen to have been mounted.
const TAB_DELAY_MS = 700;
const PRELOADED_TABS = ["/history", "/stats"];

/** While Home is idle, preloads the screens that are usually opened next, Quick Entry first. */
export const ScreenPreloader = ({ stageId }: { stageId: string | undefined }) => {
  const stack = useNavigation<{ getState: () => { preloadedRoutes: { name: string }[] } }>("/");
  const documents = useDocuments();
  const isFocused = useIsFocused();
  // Preloading must not delay Undo.
  const isIdle = useAppSelector((state) => isFocused && state.undo === null);
  const formDocumentsRef = useRef<Documents>(undefined);
  const [tabIndex, setTabIndex] = useState(0);

  useEffect(() => {
    const isFormCurrent =
      formDocumentsRef.current === documents &&
      stack.getState().preloadedRoutes.some((route) => route.name === "match/new");
    // Without a stage to choose, the form would open its picker.
    if (!isIdle || isFormCurrent || !hasSelectableItems(documents, "stageId")) return undefined;
    const timer = setTimeout(() => {
      formDocumentsRef.current = documents;
      router.prefetch(getQuickEntryLink("win", stageId));
    }, FORM_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isIdle, documents, stack, stageId]);

  useEffect(() => {
    if (!isIdle || tabIndex >= PRELOADED_TABS.length) return undefined;
    const timer = setTimeout(() => {
      router.prefetch(PRELOADED_TABS[tabIndex]);
      setTabIndex(tabIndex + 1);
    }, TAB_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isIdle, tabIndex]);

  return null;
};
