import type { Store } from "@reduxjs/toolkit";
import { NavigationContext } from "expo-router/react-navigation";
import { type ContextType, use, useMemo, useState, useSyncExternalStore } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import { type Database, type Documents, getActivePlayer, getHistory } from "../../models/database";
import type { Catalogue } from "../../models/entities/catalogue";
import { commitChange } from "../../store/commitChange";
import { selectCatalogue, selectDocuments } from "../../store/selectors";
import type { AppDispatch, RootState } from "../../store/types";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

const createFocusedStore = (
  store: Store<RootState>,
  navigation: ContextType<typeof NavigationContext>,
) => {
  let state = store.getState();
  return {
    getState: () => {
      if (navigation?.isFocused() ?? true) state = store.getState();
      return state;
    },
    subscribe: (listener: () => void) => {
      const subscriptions = [store.subscribe(listener), navigation?.addListener("focus", listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
  };
};

/** Like `useAppSelector`, but a screen that is out of sight keeps its last value and does no work. */
export const useFocusedSelector = <Value>(selector: (state: RootState) => Value): Value => {
  const store = useStore<RootState>();
  const navigation = use(NavigationContext);
  // `useIsFocused` would render the whole screen again as it is covered.
  const focusedStore = useMemo(() => createFocusedStore(store, navigation), [store, navigation]);
  return useSyncExternalStore(focusedStore.subscribe, () => selector(focusedStore.getState()));
};

export const useDatabase = (): Database => useFocusedSelector((state) => state.database);

/** For a component that shows no matches, and so need not render when one is saved. */
export const useDocuments = (): Documents => useFocusedSelector(selectDocuments);

export const useCatalogue = (): Catalogue => useFocusedSelector(selectCatalogue);

/** The database as it was on mount, for a form that must not react to its own change as it closes. */
export const useInitialDatabase = (): Database => {
  const store = useStore<RootState>();
  return useState(() => store.getState().database)[0];
};

/** For the routes that exist only while there is a player. */
export const useActivePlayer = () => {
  const database = useDatabase();
  const player = getActivePlayer(database);
  return { database, player, history: getHistory(database, player.id) };
};

export const useCommitChange = () => {
  const dispatch = useAppDispatch();
  return (...parameters: Parameters<typeof commitChange>) => dispatch(commitChange(...parameters));
};
