import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { translate } from "../../i18n";
import { type UndoOffer, undoDismissed } from "../../store/undoSlice";
import { useServices } from "../common/services";
import { useAppDispatch, useAppSelector } from "../common/storeHooks";

const OfferFeedback = ({ target, status, expiresAt }: UndoOffer) => {
  const dispatch = useAppDispatch();
  const { playHapticTick } = useServices();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(translate("toast.saved"));
    playHapticTick();
  }, [target, playHapticTick]);

  useEffect(() => {
    if (status !== "offered") return undefined;
    const timer = setTimeout(() => dispatch(undoDismissed()), expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [dispatch, expiresAt, status]);

  return null;
};

/** For each change that the toast shows: announces it, gives a haptic tick, and ends the toast on time. */
export const SaveFeedback = () => {
  const undo = useAppSelector((state) => state.undo);
  return undo && <OfferFeedback {...undo} />;
};
