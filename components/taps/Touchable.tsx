import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { MIN_TARGET_SIZE } from "../theme/theme";
import { useGuardedPress } from "./useGuardedPress";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const Touchable = ({
  role = "button",
  disabled,
  onPress,
  style,
  ...props
}: TouchableProps) => {
  const handlePress = useGuardedPress(disabled ? undefined : onPress);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
