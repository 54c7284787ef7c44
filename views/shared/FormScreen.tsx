import type { ReactNode } from "react";
import { Button, ErrorMessage, ScrollBody, layout } from "../../components";
import { translate } from "../../i18n";
import { DiscardSheet } from "./DiscardSheet";
import { Screen, type ScreenProps } from "./Screen";
import type { FormRoute } from "./useFormRoute";

interface FormScreenProps extends Omit<ScreenProps, "kind" | "footer"> {
  form: FormRoute;
  /** Undefined disables Save. */
  onSave: (() => void) | undefined;
  /** Pinned above Save. */
  secondaryButton?: ReactNode;
  scrollResetKey?: unknown;
}

export const FormScreen = ({
  form,
  onSave,
  secondaryButton,
  scrollResetKey,
  children,
  ...screenProps
}: FormScreenProps) => (
  <Screen
    {...screenProps}
    kind="modal"
    footer={
      <>
        {form.hasFailed && <ErrorMessage message={translate("common.saveFailed")} />}
        {secondaryButton}
        <Button
          variant="primary"
          label={translate("common.save")}
          disabled={!onSave}
          onPress={onSave}
        />
      </>
    }
  >
    <ScrollBody scrollResetKey={scrollResetKey} contentContainerStyle={layout.sections}>
      {children}
    </ScrollBody>
    <DiscardSheet form={form} />
  </Screen>
);
