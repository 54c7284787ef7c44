import { type ReactNode, createContext, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  ChevronLeftIcon,
  IconAction,
  ScreenHeader,
  type ScreenHeaderProps,
  XIcon,
  layout,
  useGutter,
} from "../../components";
import { translate } from "../../i18n";
import { navigateBack } from "./navigation";

export interface ScreenProps extends Partial<Omit<ScreenHeaderProps, "leading">> {
  /** Decides the header's leading button, and whether a tab bar covers the bottom inset. */
  kind: "tab" | "pushed" | "modal" | "initial";
  /** Pinned below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The navigator supplies the toast, and each screen gives it a place. */
export const ToastContext = createContext<ReactNode>(null);

export const Screen = ({
  kind,
  title,
  footer,

  children,
  ...headerProps
}: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();

  const toast = use(ToastContext);
  const isModal = kind === "modal";
  const leading = (isModal || kind === "pushed") && (
    <IconAction
      icon={isModal ? XIcon : ChevronLeftIcon}
      label={translate(isModal ? "common.close" : "common.back")}
      onPress={navigateBack}
    />
  );

  return (
    <View
      style={[
        layout.fill,
        { paddingTop: insets.top, paddingBottom: kind === "tab" ? 0 : insets.bottom },
      ]}
    >
      {title !== undefined && <ScreenHeader title={title} leading={leading} {...headerProps} />}
      <View style={layout.fill}>{children}</View>
      {!isModal && <View style={{ paddingHorizontal: gutter }}>{toast}</View>}
      {footer && <View style={[layout.footer, { paddingHorizontal: gutter }]}>{footer}</View>}
    </View>
  );
};
