import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDismissRequest } from "../hooks/useDismissRequest";
import { useGuardedLayer, useTapGuard } from "../taps/useGuardedPress";
import { useGutter, usePalette, useWindowSize } from "../theme/display";
import { SPACING, layout } from "../theme/theme";
import { useInertBackground } from "./SheetHost";

interface SheetProps {
  label: string;
  /** The height of content that scrolls itself. Without it, the sheet fits and scrolls its content. */
  contentHeight?: number;
  onClose: () => void;
  children: ReactNode;
}

const ANIMATION = { duration: 200 };

const Backdrop = (props: BottomSheetBackdropProps) => {
  const { shieldLastTouch } = useTapGuard();
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        onPress={shieldLastTouch}
        style={[props.style, { backgroundColor: palette.scrim }]}
      />
    </View>
  );
};

const Background = ({ style }: BottomSheetBackgroundProps) => {
  const palette = usePalette();
  return <View style={[style, styles.background, { backgroundColor: palette.page }]} />;
};

/** A bottom sheet that is open while it is mounted. */
export const Sheet = ({ label, contentHeight, onClose, children }: SheetProps) => {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowSize().height - insets.top - SPACING.loose;
  const sideMargin = useGutter() - SPACING.section;
  const modalRef = useRef<BottomSheetModal>(null);
  useInertBackground();
  useGuardedLayer();
  useDismissRequest(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  const hasFixedHeight = contentHeight !== undefined;
  const dialog = (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        hasFixedHeight && layout.fill,
        { paddingBottom: insets.bottom + SPACING.section },
      ]}
    >
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      enableDynamicSizing={!hasFixedHeight}
      maxDynamicContentSize={maxHeight}
      snapPoints={hasFixedHeight ? [Math.min(contentHeight + insets.bottom, maxHeight)] : undefined}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      style={{ marginHorizontal: sideMargin }}
      // The library also calls this after an unmount, when another sheet may already be open.
      onDismiss={() => modalRef.current && onClose()}
    >
      {hasFixedHeight ? dialog : <BottomSheetScrollView>{dialog}</BottomSheetScrollView>}
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  background: { borderTopLeftRadius: SPACING.section, borderTopRightRadius: SPACING.section },
  content: { padding: SPACING.section, gap: SPACING.small },
});
