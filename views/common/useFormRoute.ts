import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useInputBlock } from "../shell/DoubleTapGuard";
import { useSaveAction } from "../shell/useSaveAction";
import { navigateBack } from "./navigation";

/** Saving and leaving for a form that has its own route. Pass the result to `FormScreen`. */
export const useFormRoute = (isDirty: boolean) => {
  const navigation = useNavigation();
  const { runSave, hasFailed } = useSaveAction();
  const blockInput = useInputBlock();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<Parameters<typeof navigation.dispatch>[0]>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isClosingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  /** Leaves without asking. */
  const closeForm = () => {
    if (isClosingRef.current || !navigation.isFocused()) return;
    isClosingRef.current = true;
    Keyboard.dismiss();
    blockInput();
    navigateBack();
  };

  /** Runs `write` and stays on the form. */
  const saveForm = async (write: () => Promise<boolean>) => !isClosingRef.current && runSave(write);

  /** Runs `write` and, if it succeeds, leaves. */
  const submitForm = async (write: () => Promise<boolean>) => {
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
    hasFailed,
    isAskingToDiscard,
    keepEditing,
    discardChanges,
  };
};

export type FormRoute = ReturnType<typeof useFormRoute>;
