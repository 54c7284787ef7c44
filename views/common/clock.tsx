import { getCalendars } from "expo-localization";
import {
  type ReactNode,
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { AppState } from "react-native";
import { applyClockSettings } from "../../i18n";
import { Observable } from "../../utils/Observable";
import { MINUTE_MS, getDayStart } from "../../utils/calendar";
import { refreshTimeZone } from "../../utils/timeZone";

const readClock = () => {
  const settings = applyClockSettings({
    timeZoneKey: refreshTimeZone(),
    uses24HourClock: getCalendars()[0].uses24hourClock,
  });
  const now = Date.now();
  return { settings, minuteStart: now - (now % MINUTE_MS), dayStart: getDayStart(now) };
};
type ClockReading = ReturnType<typeof readClock>;

const ClockContext = createContext<Observable<ClockReading> | null>(null);

/** Reads the clock and its settings each minute, and when the app returns to the foreground. */
export const ClockProvider = ({ children }: { children: ReactNode }) => {
  const [clock] = useState(() => new Observable(readClock()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tickClock = () => {
      clearTimeout(timer);
      clock.setValue(readClock());
      timer = setTimeout(tickClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    tickClock();
    const subscription = AppState.addEventListener("change", tickClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);
  return <ClockContext value={clock}>{children}</ClockContext>;
};

const useClock = <Key extends keyof ClockReading>(key: Key): ClockReading[Key] => {
  const clock = use(ClockContext);
  if (!clock) throw new Error("useClock requires a ClockProvider");
  return useSyncExternalStore(clock.subscribe, () => clock.getValue()[key]);
};

export const useCurrentMinute = () => useClock("minuteStart");

/** The start of the current local day. */
export const useToday = () => useClock("dayStart");

/** Renders the caller again when the time zone or the 24-hour setting changes. */
export const useClockSettings = () => useClock("settings");
