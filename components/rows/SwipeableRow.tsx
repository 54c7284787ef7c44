import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { IconAction } from "../controls/IconAction";
import { TrashIcon } from "../marks/icons";
import { GestureButton } from "../taps/GestureButton";
import { useToneStyles } from "../theme/display";
import { SWIPE_ACTION_WIDTH, SwipeContext } from "./SwipeArea";

interface SwipeableRowProps {
  /** Identifies the content, so that a recycled row is not shown open. */
  contentId: string;
  label: string;
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Must be inside a `SwipeArea`. */
export const SwipeableRow = ({
  contentId,
  label,
  deleteLabel,
  onPress,
  onDelete,
  children,
}: SwipeableRowProps) => {
  const { background } = useToneStyles();
  const { openRowId, openRowStyle, reportTouch, closeRow } = use(SwipeContext);
  const isOpen = openRowId === contentId;

  const handleTouchStart = () => {
    reportTouch?.(contentId);
    return false;
  };
  const requestDelete = () => {
    closeRow?.();
    onDelete();
  };

  const button = (
    <GestureButton
      accessibilityLabel={label}
      accessibilityActions={[{ name: "delete", label: deleteLabel }]}
      onAccessibilityAction={(event) => event.nativeEvent.actionName === "delete" && onDelete()}
      enabled={!isOpen}
      onPress={onPress}
    >
      {children}
    </GestureButton>
  );
  return (
    <View collapsable={false} onStartShouldSetResponderCapture={handleTouchStart}>
      {button}
      {/* A copy slides above the button: Reanimated leaves its last values on a view that it has moved. */}
      {isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <IconAction
            icon={TrashIcon}
            label={deleteLabel}
            tone="onFill"
            fill="danger"
            onPress={requestDelete}
            style={styles.action}
          />
          <Animated.View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={closeRow}
            style={[background.card, openRowStyle]}
          >
            {children}
          </Animated.View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  action: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: SWIPE_ACTION_WIDTH,
    borderRadius: 0,
  },
});
