import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { IconAction } from "../controls/IconAction";
import { TrashIcon } from "../marks/icons";
import { GestureButton } from "../taps/GestureButton";
import { usePalette } from "../theme/display";

interface SwipeableRowProps {
  /** Identifies the content. A recycled row closes when it changes. */
  contentId: string;
  label: string;
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

export const SwipeableRow = ({
  contentId,
  label,
  deleteLabel,
  onPress,
  onDelete,
  children,
}: SwipeableRowProps) => {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedContentId, setSwipedContentId] = useState<string>();
  if (swipedContentId !== undefined && swipedContentId !== contentId) setSwipedContentId(undefined);
  const isSwiped = swipedContentId === contentId;
  useEffect(() => swipeableRef.current?.reset(), [contentId]);

  const requestDelete = () => {
    swipeableRef.current?.close();
    onDelete();
  };

  // The action exists only during a swipe, to keep it out of the accessibility tree.
  const renderActions = () => (
    <View style={styles.actions}>
      {isSwiped && (
        <IconAction
          icon={TrashIcon}
          label={deleteLabel}
          tone="onFill"
          fill="danger"
          onPress={requestDelete}
          style={styles.action}
        />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedContentId(contentId)}
      onSwipeableClose={() => setSwipedContentId(undefined)}
    >
      <GestureButton
        accessibilityLabel={label}
        accessibilityActions={[{ name: "delete", label: deleteLabel }]}
        onAccessibilityAction={(event) => event.nativeEvent.actionName === "delete" && onDelete()}
        onPress={() => !isSwiped && onPress()}
        style={{ backgroundColor: palette.card }}
      >
        {children}
      </GestureButton>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  actions: { width: 80 },
  action: { flex: 1, borderRadius: 0 },
});
