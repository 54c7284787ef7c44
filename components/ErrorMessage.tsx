import { View } from "react-native";
import { AppText } from "./AppText";
import { TriangleAlertIcon } from "./icons";
import { layout, usePalette } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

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
