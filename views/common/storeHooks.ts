import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import { type Database, getActivePlayer, getHistory } from "../../models/database";
import { commitChange } from "../../store/commitChange";
import type { AppDispatch, RootState } from "../../store/types";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Like `useAppSelector`, but a screen that is out of sight keeps its last value and does no work. */
export const useFocusedSelector = <Value>(selector: (state: RootState) => Value): Value => {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
};

export const useDatabase = (): Database => useFocusedSelector((state) => state.database);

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
