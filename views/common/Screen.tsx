import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  ChevronLeftIcon,
  IconAction,
  SPACING,
  ScreenHeader,
  type ScreenHeaderProps,
  XIcon,
  layout,
  useGutter,
} from "../../components";
import { translate } from "../../i18n";
import { UndoToast } from "../shell/UndoToast";
import { navigateBack } from "./navigation";

export interface ScreenProps extends Partial<Omit<ScreenHeaderProps, "leading">> {
  /** Decides the header's leading button, and whether a tab bar covers the bottom inset. */
  kind: "tab" | "pushed" | "modal" | "initial";
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Whether the toast of a saved match may show. By default, it does on all but modal screens. */
  hasToast?: boolean;
  children: ReactNode;
}

export const Screen = ({
  kind,
  title,
  footer,
  hasToast = kind !== "modal",
  children,
  ...headerProps
}: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();

  const isModal = kind === "modal";
  const leading = (isModal || kind === "pushed") && (
    <IconAction
      icon={isModal ? XIcon : ChevronLeftIcon}
      label={translate(isModal ? "common.close" : "common.back")}
      onPress={navigateBack}
    />
  );

  return (
    <View style={[layout.fill, { paddingBottom: kind === "tab" ? 0 : insets.bottom }]}>
      {/* It starts at the top of the window, so it needs no `keyboardVerticalOffset`. */}
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { paddingTop: insets.top }]}>
        {title !== undefined && <ScreenHeader title={title} leading={leading} {...headerProps} />}
        <View style={layout.fill}>{children}</View>
        {hasToast && <UndoToast />}
        {footer && <View style={[styles.footer, { paddingHorizontal: gutter }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { gap: SPACING.small, paddingVertical: SPACING.small },
});
