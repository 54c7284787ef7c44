import { useEffect } from "react";
import { useAnnouncement } from "../../components";
import { translate } from "../../i18n";
import { UNDO_TIMEOUT_MS, type UndoOffer, undoDismissed } from "../../store/undoSlice";
import { useServices } from "../common/services";
import { useAppDispatch, useAppSelector } from "../common/storeHooks";

const MatchFeedback = ({ status, savedAt }: UndoOffer) => {
  const dispatch = useAppDispatch();

  const { playHapticTick } = useServices();
  useAnnouncement(translate("toast.saved"));
  useEffect(() => playHapticTick(), [playHapticTick]);

  useEffect(() => {
    if (status !== "offered") return undefined;
    const remainingMs = savedAt + UNDO_TIMEOUT_MS - Date.now();
    const timer = setTimeout(() => dispatch(undoDismissed()), remainingMs);
    return () => clearTimeout(timer);
  }, [dispatch, savedAt, status]);

  return null;
};

/** After each saved match: announces it, gives a haptic tick, and ends the toast on time. */
export const SaveFeedback = () => {
  const undo = useAppSelector((state) => state.undo);
  return undo && <MatchFeedback key={undo.match.id} {...undo} />;
};
