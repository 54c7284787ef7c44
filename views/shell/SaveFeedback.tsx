import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../components";
import { translate } from "../../i18n";
import { UNDO_TIMEOUT_MS, type UndoableMatch, undoDismissed } from "../../store/undoSlice";
import { useAppDispatch, useAppSelector } from "../shared/storeHooks";

// Long enough to absorb the second tap of a double tap on Save.
const INPUT_BLOCK_MS = 350;

const MatchFeedback = ({ id, status, savedAt }: UndoableMatch) => {
  const dispatch = useAppDispatch();
  const [isBlockingInput, setIsBlockingInput] = useState(true);
  useAnnouncement(translate("toast.saved"));

  useEffect(() => {
    const timer = setTimeout(() => setIsBlockingInput(false), INPUT_BLOCK_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (status !== "offered") return undefined;
    const remainingMs = savedAt + UNDO_TIMEOUT_MS - Date.now();
    const timer = setTimeout(() => dispatch(undoDismissed(id)), remainingMs);
    return () => clearTimeout(timer);
  }, [dispatch, id, savedAt, status]);

  return (
    isBlockingInput && (
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
    )
  );
};

/** After each saved match: announces it, briefly blocks input, and ends the toast on time. */
export const SaveFeedback = () => {
  const undo = useAppSelector((state) => state.undo);
  return undo && <MatchFeedback key={undo.id} {...undo} />;
};
