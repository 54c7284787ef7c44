import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BaseButton, type BaseButtonProps } from "react-native-gesture-handler";
import { useGuardedPress } from "./useGuardedPress";

interface GestureButtonProps extends Omit<BaseButtonProps, "onPress"> {
  onPress: () => void;
}

/** A button whose press is recognised natively, so that a swipe or scroll cancels it. */
export const GestureButton = ({ onPress, children, ...props }: GestureButtonProps) => {
  const handlePress = useGuardedPress(onPress);
  const [isPressed, setIsPressed] = useState(false);
  return (
    <BaseButton
      accessible
      accessibilityRole="button"
      onActiveStateChange={setIsPressed}
      onPress={handlePress}
      {...props}
    >
      <View style={isPressed && styles.pressed}>{children}</View>
    </BaseButton>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
