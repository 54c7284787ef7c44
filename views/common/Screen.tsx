import { type ReactNode, use, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  ScreenHeader,
  type ScreenHeaderProps,
  TAB_BAR_HEIGHT,
  layout,
  useGutter,
} from "../../components";
import { BackAction } from "./BackAction";
import { ToastSpacer } from "./ToastSpacer";
import { ToastSuppressor } from "./ToastSuppressor";
import { ToastLayoutContext } from "./toastLayout";

export interface ScreenProps extends Partial<Omit<ScreenHeaderProps, "leading">> {
  /** Decides the header's leading button, and whether a tab bar covers the bottom inset. */
  kind: "tab" | "pushed" | "modal" | "initial";
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Lets the toast appear over a modal screen, at its position on the screen below. */
  allowsToast?: boolean;
  children: ReactNode;
}

export const Screen = ({
  kind,
  title,
  footer,
  allowsToast = false,
  children,
  ...headerProps
}: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();

  const toastLayout = use(ToastLayoutContext);
  const [measuredFooterHeight, setFooterHeight] = useState<number>();
  const footerHeight = footer ? measuredFooterHeight : 0;
  const toastBottom =
    footerHeight === undefined
      ? undefined
      : insets.bottom + (kind === "tab" ? TAB_BAR_HEIGHT : 0) + footerHeight;
  const isModal = kind === "modal";
  const leading = (isModal || kind === "pushed") && <BackAction isModal={isModal} />;

  return (
    <View
      style={[
        layout.fill,
        { paddingTop: insets.top, paddingBottom: kind === "tab" ? 0 : insets.bottom },
      ]}
    >
      {title !== undefined && <ScreenHeader title={title} leading={leading} {...headerProps} />}
      <View style={layout.fill}>{children}</View>
      {isModal && !allowsToast && toastLayout && <ToastSuppressor toastLayout={toastLayout} />}
      {!isModal && toastLayout && <ToastSpacer toastLayout={toastLayout} bottom={toastBottom} />}
      {footer && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[layout.footer, { paddingHorizontal: gutter }]}
        >
          {footer}
        </View>
      )}
    </View>
  );
};
