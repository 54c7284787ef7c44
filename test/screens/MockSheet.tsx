import { Portal } from "@gorhom/portal";
import { useImperativeHandle, useState } from "react";
import { View } from "react-native";

/** Like the library's modal, shows its content through a portal, and only after `present`. */
export const MockSheet = ({ ref, onDismiss, children }) => {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }), []);
  const dismissSheet = () => {
    setIsPresented(false);
    onDismiss();
  };
  return (
    isPresented && (
      <Portal>
        <View testID="sheet" onSwipeDown={dismissSheet}>
          {children}
        </View>
      </Portal>
    )
  );
};
