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
import { ToastLayoutContext } from "./toastLayout";

export interface ScreenProps extends Partial<Omit<ScreenHeaderProps, "leading">> {
  /** Decides the header's leading button, and whether a tab bar covers the bottom inset. */
  kind: "tab" | "pushed" | "modal" | "initial";
  /** Pinned below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export const Screen = ({
  kind,
  title,
  footer,

  children,
  ...headerProps
}: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();

  const toastLayout = use(ToastLayoutContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const toastBottom =
    insets.bottom + (kind === "tab" ? TAB_BAR_HEIGHT : 0) + (footer ? footerHeight : 0);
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
