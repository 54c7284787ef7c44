import { act, screen } from "@testing-library/react-native";
import * as localization from "expo-localization";
import { useSyncExternalStore } from "react";
import { AppState, BackHandler, Dimensions, Modal, useColorScheme } from "react-native";
import { Observable } from "../../utils/Observable";

const backListeners = new Set();
const appStateListeners = new Set();
const colorScheme = new Observable("light");

const createSubscriber = (listeners) => (_eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** The phone's settings and system events. */
export const device = {
  reset() {
    backListeners.clear();
    appStateListeners.clear();
    BackHandler.addEventListener = createSubscriber(backListeners);
    AppState.addEventListener = createSubscriber(appStateListeners);
    useColorScheme.mockImplementation(function useMockColorScheme() {
      return useSyncExternalStore(colorScheme.subscribe, colorScheme.getValue);
    });
    globalThis.setTimeZone();
    this.setLanguage("en-US");
    this.setUses24HourClock(false);
    this.setColorScheme("light");
    this.setFontScale(1);
  },

  setLanguage: (languageTag) =>
    localization.useLocales.mockReturnValue([
      { languageTag, languageCode: languageTag.slice(0, 2) },
    ]),

  setUses24HourClock: (uses24hourClock) =>
    localization.getCalendars.mockReturnValue([{ uses24hourClock }]),

  setColorScheme: (scheme) => act(() => colorScheme.setValue(scheme)),

  setFontScale: (fontScale) =>
    act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } })),

  returnToApp: () => act(async () => appStateListeners.forEach((listener) => listener("active"))),

  /** As on Android, an open modal takes Back first, and then the newest listener. */
  pressBack: () =>
    act(async () => {
      const modal = screen.UNSAFE_queryByType(Modal);
      if (modal) modal.props.onRequestClose();
      else Array.from(backListeners).findLast((listener) => listener());
    }),
};
