import { ScrollView, type ScrollViewProps } from "react-native";
import { SPACING, layout, useGutter } from "../theme/theme";

export const ScrollBody = ({ contentContainerStyle, ...props }: ScrollViewProps) => {
  const gutter = useGutter();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={[
        { paddingHorizontal: gutter, paddingBottom: SPACING.section },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
};
