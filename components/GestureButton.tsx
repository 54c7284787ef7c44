import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BaseButton, type BaseButtonProps } from "react-native-gesture-handler";

/** A button whose press is recognised natively, so that a swipe or scroll cancels it. */
export const GestureButton = ({ children, ...props }: BaseButtonProps) => {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <BaseButton accessible accessibilityRole="button" onActiveStateChange={setIsPressed} {...props}>
      <View style={isPressed && styles.pressed}>{children}</View>
    </BaseButton>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
