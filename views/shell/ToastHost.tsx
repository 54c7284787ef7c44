import { type ReactNode, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { useGutter, usePalette } from "../../components";
import { Observable } from "../../utils/Observable";
import { useAppSelector } from "../common/storeHooks";
import { type ToastAnchor, type ToastLayout, ToastLayoutContext } from "../common/toastLayout";
import { UndoToast } from "./UndoToast";

// With the default text size. Starting from it saves most screens a second layout.
const DEFAULT_TOAST_HEIGHT = 54;

const FloatingToast = ({ toastLayout }: { toastLayout: ToastLayout }) => {
  const palette = usePalette();
  const gutter = useGutter();
  const { anchors } = toastLayout;
  const bottom = useSyncExternalStore(anchors.subscribe, () => anchors.getValue().at(-1)?.bottom);
  const isShown = useAppSelector((state) => state.undo !== null);
  if (!isShown || bottom === undefined) return null;
  return (
    <View
      onLayout={(event) => toastLayout.height.setValue(event.nativeEvent.layout.height)}
      style={[styles.toast, { bottom, paddingHorizontal: gutter, backgroundColor: palette.page }]}
    >
      <UndoToast />
    </View>
  );
};

/** Draws the toast above the screens, so that Undo can be tapped while a form is still closing. */
export const ToastHost = ({ children }: { children: ReactNode }) => {
  const [toastLayout] = useState<ToastLayout>(() => ({
    anchors: new Observable<ToastAnchor[]>([]),
    height: new Observable(DEFAULT_TOAST_HEIGHT),
  }));
  return (
    <ToastLayoutContext value={toastLayout}>
      {children}
      <FloatingToast toastLayout={toastLayout} />
    </ToastLayoutContext>
  );
};

const styles = StyleSheet.create({ toast: { position: "absolute", left: 0, right: 0 } });
