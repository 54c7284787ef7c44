import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { TriangleAlertIcon } from "../marks/icons";
import { usePalette } from "../theme/display";
import { layout } from "../theme/theme";
import { AppText } from "./AppText";

export const ErrorMessage = ({ message }: { message: string }) => {
  const palette = usePalette();
  useAnnouncement(message);
  return (
    <View style={layout.row}>
      <TriangleAlertIcon size={16} color={palette.danger} />
      <AppText role="alert" variant="detail" tone="danger" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
};
