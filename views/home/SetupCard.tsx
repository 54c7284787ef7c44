import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, type Ink, SPACING, layout, useIsLargeText } from "../../components";
import { translate } from "../../i18n";

interface SetupCardProps {
  caption: string;
  title: string;
  ink?: Ink;
  changeHint: string;
  onChange: () => void;
  children?: ReactNode;
}

/** The frame of the "Now playing" and "Loadout" cards. */
export const SetupCard = ({
  caption,
  title,
  ink,
  changeHint,
  onChange,
  children,
}: SetupCardProps) => {
  const isLargeText = useIsLargeText();
  return (
    <Card role="group" aria-label={caption} style={styles.card}>
      <View style={!isLargeText && layout.row}>
        <View style={!isLargeText && layout.fill}>
          <AppText role="heading" variant="caption" tone="secondary">
            {caption}
          </AppText>
          <AppText variant="heading" ink={ink} maxLines={1}>
            {title}
          </AppText>
        </View>
        <Button
          variant="plain"
          label={translate("common.change")}
          accessibilityHint={changeHint}
          onPress={onChange}
          style={styles.change}
        />
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  change: { alignSelf: "flex-start", marginHorizontal: -SPACING.row },
});
