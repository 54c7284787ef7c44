import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `message` on mount and whenever it changes. */
export const useAnnouncement = (message: string) =>
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
