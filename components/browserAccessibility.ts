import { type RefObject, useEffect } from "react";
import { Platform, type View } from "react-native";

// What a browser needs to match the keyboard and screen reader support that a phone has built in.

const IS_BROWSER = Platform.OS === "web";

/** Props that take a view and its children out of the accessibility tree and the tab order. */
export const getInertProps = (isInert: boolean) => ({
  "aria-hidden": isInert,
  ...(IS_BROWSER && { inert: isInert }),
});

export const useEscapeKey = (onEscape: () => void) =>
  useEffect(() => {
    if (!IS_BROWSER) return undefined;
    const handleKey = (event: KeyboardEvent) => event.key === "Escape" && onEscape();
    document.addEventListener("keydown", handleKey, true);
    return () => document.removeEventListener("keydown", handleKey, true);
  }, [onEscape]);

/** The segmented control sets `accessibilityState`, which react-native-web ignores. */
export const usePressedSegment = (containerRef: RefObject<View | null>, selectedIndex: number) =>
  useEffect(() => {
    const container: unknown = containerRef.current;
    if (!IS_BROWSER || !(container instanceof HTMLElement)) return;
    container.querySelectorAll('[role="button"]').forEach((segment, index) => {
      segment.setAttribute("aria-pressed", String(index === selectedIndex));
    });
  }, [containerRef, selectedIndex]);

const PICKER_DIALOG_ID = "picker";

/** Props that link an open combobox to its picker. */
export const getComboboxProps = (isOpen: boolean) =>
  IS_BROWSER && isOpen ? { "aria-controls": PICKER_DIALOG_ID } : {};

/** Returns a ref callback that identifies the enclosing dialog, which the dropdown leaves unnamed. */
export const createDialogLabeller = (label: string) => (view: unknown) => {
  if (!IS_BROWSER || !(view instanceof HTMLElement)) return;
  const dialog = view.closest("[aria-modal]");
  dialog?.setAttribute("id", PICKER_DIALOG_ID);
  dialog?.setAttribute("aria-label", label);
};
