import { ScrollView, type ScrollViewProps } from "react-native";
import { useGutter } from "../theme/display";
import { SPACING, layout } from "../theme/theme";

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
