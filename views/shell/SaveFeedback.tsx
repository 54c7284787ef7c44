import { useEffect, useLayoutEffect } from "react";
import { useAnnouncement } from "../../components";
import { translate } from "../../i18n";
import { UNDO_TIMEOUT_MS, type UndoableMatch, undoDismissed } from "../../store/undoSlice";
import { useAppDispatch, useAppSelector } from "../common/storeHooks";
import { useInputBlock } from "./DoubleTapGuard";

const MatchFeedback = ({ id, status, savedAt }: UndoableMatch) => {
  const dispatch = useAppDispatch();
  const blockInput = useInputBlock();
  useAnnouncement(translate("toast.saved"));
  useLayoutEffect(() => blockInput(), [blockInput]);

  useEffect(() => {
    if (status !== "offered") return undefined;
    const remainingMs = savedAt + UNDO_TIMEOUT_MS - Date.now();
    const timer = setTimeout(() => dispatch(undoDismissed(id)), remainingMs);
    return () => clearTimeout(timer);
  }, [dispatch, id, savedAt, status]);

  return null;
};

/** After each saved match: announces it, briefly blocks input, and ends the toast on time. */
export const SaveFeedback = () => {
  const undo = useAppSelector((state) => state.undo);
  return undo && <MatchFeedback key={undo.id} {...undo} />;
};
