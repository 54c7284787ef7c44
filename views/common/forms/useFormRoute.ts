import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useSaveAction } from "../saving/useSaveAction";
import { useNavigateBack } from "../useNavigateBack";

// Shorter than any back gesture.
const SLOW_WRITE_MS = 150;

/** Saving and leaving for a form that has its own route. Pass the result to `FormScreen`. */
export const useFormRoute = (isDirty: boolean) => {
  const navigation = useNavigation();
  const navigateBack = useNavigateBack();
  const { runSave, failure, getPendingSave } = useSaveAction();
  const isClosingRef = useRef(false);
  const [isWriteSlow, setIsWriteSlow] = useState(false);
  const [blockedAction, setBlockedAction] = useState<Parameters<typeof navigation.dispatch>[0]>();

  /** Leaves without asking. */
  const closeForm = () => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    Keyboard.dismiss();
    // Navigation is slower to render than the toast, which would otherwise wait for it.
    setTimeout(() => navigation.isFocused() && navigateBack(), 0);
  };

  // If another screen covered the form during its write, the form closes once it is focused again.
  useEffect(() => navigation.addListener("focus", () => isClosingRef.current && navigateBack()));

  // Only this hook can stop the native back gesture of iOS.
  usePreventRemove(isDirty || isWriteSlow, ({ data: { action } }) => {
    if (isClosingRef.current) navigation.dispatch(action);
    else if (!getPendingSave()) setBlockedAction(action);
  });

  // A write cannot be discarded once it has started, and only this form can report its failure.
  useEffect(() =>
    navigation.addListener("beforeRemove", (event) => {
      const pendingSave = getPendingSave();
      if (!pendingSave) return;
      event.preventDefault();
      pendingSave.then((isSaved) => isSaved && closeForm());
    }),
  );

  /** Runs `write` and stays on the form. */
  const saveForm = async (write: () => Promise<unknown>) => {
    if (isClosingRef.current || getPendingSave()) return false;
    const timer = setTimeout(() => setIsWriteSlow(true), SLOW_WRITE_MS);
    const isSaved = await runSave(write);
    clearTimeout(timer);
    setIsWriteSlow(false);
    return isSaved;
  };

  /** Runs `write` and, if it succeeds, leaves. */
  const submitForm = async (write: () => Promise<unknown>) => {
    if (await saveForm(write)) closeForm();
  };

  const keepEditing = () => setBlockedAction(undefined);
  const discardChanges = () => {
    if (!blockedAction || isClosingRef.current) return;
    isClosingRef.current = true;
    keepEditing();
    navigation.dispatch(blockedAction);
  };

  const isAskingToDiscard = blockedAction !== undefined;
  return {
    saveForm,
    submitForm,
    closeForm,
    failure,
    isAskingToDiscard,
    keepEditing,
    discardChanges,
  };
};

export type FormRoute = ReturnType<typeof useFormRoute>;
