import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import {
  Card,
  InputBlocker,
  ProgressBar,
  SPACING,
  useAnnouncement,
  useDismissRequest,
  useGuardedLayer,
  useGutter,
  usePalette,
} from "../../components";

// The delay keeps a quick task from flashing the overlay.
const DELAYED_FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: "150ms",
  animationDuration: "100ms",
  animationFillMode: "backwards",
} as const;

const ignoreDismissRequest = () => undefined;

export const ProgressOverlay = ({ label, fraction }: { label: string; fraction: number }) => {
  const palette = usePalette();
  const gutter = useGutter();
  useAnnouncement(label);
  useGuardedLayer();
  useDismissRequest(ignoreDismissRequest);
  return (
    <InputBlocker>
      <Animated.View
        style={[
          styles.overlay,
          DELAYED_FADE_IN,
          { backgroundColor: palette.scrim, paddingHorizontal: gutter },
        ]}
      >
        <Card style={styles.card}>
          <ProgressBar label={label} fraction={fraction} />
        </Card>
      </Animated.View>
    </InputBlocker>
  );
};

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, justifyContent: "center" },
  card: { padding: SPACING.loose },
});
