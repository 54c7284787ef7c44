import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { useEffect, useRef, useState } from "react";
import {
  Platform,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useTapGuard } from "../taps/useGuardedPress";
import { usePalette, useWindowSize } from "../theme/display";
import { estimateTextWidth } from "../theme/estimateTextWidth";
import { LARGE_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from "../theme/theme";

export interface SegmentsProps<Value> {
  values: readonly Value[];
  /** No segment is selected if this is not among `values`. */
  selectedValue: NoInfer<Value> | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

const getBaseFontSize = (segmentCount: number) => (segmentCount > 4 ? 12 : 13);

/** If the segments overflow, widens them so that the edge cuts through one, as a cue to scroll. */
const getSegmentWidth = (minWidth: number, segmentCount: number, visibleWidth: number) => {
  if (minWidth * segmentCount <= visibleWidth) return minWidth;
  const visibleCount = Math.max(Math.floor(visibleWidth / minWidth - 0.5), 1) + 0.5;
  return Math.max(visibleWidth / visibleCount, minWidth);
};

/** A segmented control that scrolls sideways where its labels do not fit. */
export const Segments = <Value,>({
  values,
  selectedValue,
  getLabel,
  onSelect,
  style,
}: SegmentsProps<Value>) => {
  const palette = usePalette();
  const { fontScale } = useWindowSize();
  const guard = useTapGuard();
  const scrollRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const labels = values.map(getLabel);
  const selectedIndex = values.findIndex((value) => value === selectedValue);

  const displayedFontSize = getBaseFontSize(values.length) * Math.min(fontScale, LARGE_FONT_SCALE);
  // The native iOS control ignores the font scale. Elsewhere the library applies it without a cap.
  const fontSize = Platform.OS === "ios" ? displayedFontSize : displayedFontSize / fontScale;
  const minSegmentWidth =
    Math.max(...labels.map((label) => estimateTextWidth(label, displayedFontSize))) + SPACING.small;

  const segmentWidth = getSegmentWidth(minSegmentWidth, labels.length, visibleWidth);

  useEffect(() => {
    const centredOffset = (selectedIndex + 0.5) * segmentWidth - visibleWidth / 2;
    scrollRef.current?.scrollTo({ x: Math.max(centredOffset, 0), animated: false });
  }, [selectedIndex, segmentWidth, visibleWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width || Infinity)}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.grow}
    >
      <View style={[styles.grow, { minWidth: segmentWidth * labels.length }]}>
        <SegmentedControl
          values={labels}
          // The library's types omit these. On Android they make the accessible names and hints.
          {...{ testIDS: labels, accessibilityHintSeperator: "/" }}
          selectedIndex={selectedIndex}
          onChange={({ nativeEvent: { selectedSegmentIndex } }) => {
            guard.shieldLastTouch();
            onSelect(values[selectedSegmentIndex]);
          }}
          backgroundColor={palette.card}
          tintColor={palette.raised}
          fontStyle={{ color: palette.secondary, fontSize }}
          activeFontStyle={{ color: palette.text, fontSize }}
          tabStyle={styles.control}
          style={styles.control}
        />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, borderRadius: RADIUS },
  grow: { flexGrow: 1 },
  control: { height: MIN_TARGET_SIZE },
});
