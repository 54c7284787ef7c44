import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconComponent } from "../marks/icons";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { usePalette } from "../theme/display";
import type { Tone } from "../theme/palettes";
import { layout } from "../theme/theme";

export interface ActionRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  mark?: ReactNode;
  tone?: Tone;
  titleVariant?: "body" | "strong";
  subtitleVariant?: "caption" | "detail";
  trailing?: ReactNode;
}

export const ActionRow = ({
  title,
  subtitle,
  icon: Icon,
  mark,
  tone,
  trailing,
  titleVariant,
  subtitleVariant = "caption",
  style,
  ...props
}: ActionRowProps) => {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      style={[layout.listRow, style]}
      {...props}
    >
      {Icon && <Icon size={20} color={palette[tone ?? "secondary"]} />}
      {mark}
      <View style={layout.fill}>
        <AppText variant={titleVariant} tone={tone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant={subtitleVariant} tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
};
