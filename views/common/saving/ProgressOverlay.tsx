import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import {
  Button,
  Card,
  InputBlocker,
  ProgressBar,
  SPACING,
  useAnnouncement,
  useDismissRequest,
  useGuardedLayer,
  useGutter,
  usePalette,
} from "../../../components";
import { translate } from "../../../i18n";

// The delay keeps a quick task from flashing the overlay.
const DELAYED_FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: "150ms",
  animationDuration: "100ms",
  animationFillMode: "backwards",
} as const;

export interface ProgressOverlayProps {
  label: string;
  fraction: number;
  onCancel?: () => void;
}

export const ProgressOverlay = ({ label, fraction, onCancel }: ProgressOverlayProps) => {
  const palette = usePalette();
  const gutter = useGutter();
  useAnnouncement(label);
  useGuardedLayer();
  useDismissRequest(() => onCancel?.());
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
          {onCancel && (
            <Button variant="plain" label={translate("common.cancel")} onPress={onCancel} />
          )}
        </Card>
      </Animated.View>
    </InputBlocker>
  );
};

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, justifyContent: "center" },
  card: { padding: SPACING.loose },
});
