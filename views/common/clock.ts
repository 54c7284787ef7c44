import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { MINUTE_MS, getDayStart } from "../../utils/calendar";

/** Calls `onTick` at the start of each minute, and when the app returns to the foreground. */
const subscribeToClock = (onTick: () => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = () => {
    timer = setTimeout(
      () => {
        onTick();
        scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  scheduleTick();
  const subscription = AppState.addEventListener("change", onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

const getMinuteStart = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
const getTodayStart = () => getDayStart(Date.now());

export const useCurrentMinute = (): number =>
  useSyncExternalStore(subscribeToClock, getMinuteStart);

/** The start of the current local day. */
export const useToday = (): number => useSyncExternalStore(subscribeToClock, getTodayStart);
