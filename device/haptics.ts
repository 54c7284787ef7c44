import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

export const playHapticTick = () => {
  // On Android, every other function of expo-haptics needs the VIBRATE permission.
  const tick =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Medium);
  // A device without haptics loses only the tick.
  tick.catch(() => undefined);
};
