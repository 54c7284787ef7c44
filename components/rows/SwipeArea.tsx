import { type ReactNode, createContext, useMemo, useState } from "react";
import { View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Observable } from "../../utils/Observable";
import { layout } from "../theme/theme";

export const SWIPE_ACTION_WIDTH = 80;

const ACTIVATION_DISTANCE = 12;
const SNAP_ANIMATION = { duration: 150 };

interface SwipeState {
  openRowId?: string;
  /** Moves the open row. */
  openRowStyle?: AnimatedStyle<ViewStyle>;
  reportTouch?: (rowId: string) => void;
  closeRow?: () => void;
}

export const SwipeContext = createContext<SwipeState>({});

/** Recognises the swipes of all the `SwipeableRow`s in it. A gesture for each row doubles a list's cost. */
export const SwipeArea = ({ children }: { children: ReactNode }) => {
  const offset = useSharedValue(0);
  const [touchedRow] = useState(() => new Observable<string | undefined>(undefined));
  const [openRowId, setOpenRowId] = useState<string>();
  const openRowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = useMemo(() => {
    const openTouchedRow = () => setOpenRowId(touchedRow.getValue());
    return Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => scheduleOnRN(openTouchedRow))
      .onChange(({ changeX }) =>
        offset.set(Math.min(Math.max(offset.get() + changeX, -SWIPE_ACTION_WIDTH), 0)),
      )
      .onEnd(() => {
        const staysOpen = offset.get() < -SWIPE_ACTION_WIDTH / 2;
        offset.set(
          withTiming(staysOpen ? -SWIPE_ACTION_WIDTH : 0, SNAP_ANIMATION, (isFinished) => {
            if (isFinished && !staysOpen) scheduleOnRN(setOpenRowId, undefined);
          }),
        );
      });
  }, [offset, touchedRow]);

  const state = useMemo(() => {
    const closeRow = () => {
      offset.set(0);
      setOpenRowId(undefined);
    };
    const reportTouch = (rowId: string) => {
      touchedRow.setValue(rowId);
      if (rowId !== openRowId) closeRow();
    };
    return { openRowId, openRowStyle, reportTouch, closeRow };
  }, [offset, touchedRow, openRowId, openRowStyle]);

  // This runs before a row reports the touch, so that a swipe on a heading moves nothing.
  const forgetTouchedRow = () => {
    touchedRow.setValue(undefined);
    return false;
  };

  return (
    <SwipeContext value={state}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onStartShouldSetResponderCapture={forgetTouchedRow}
          style={layout.fill}
        >
          {children}
        </View>
      </GestureDetector>
    </SwipeContext>
  );
};
