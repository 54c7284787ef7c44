import type { ReactNode } from "react";
import { AppText, Button, ScrollBody, layout } from "../../components";
import { joinList, translate } from "../../i18n";
import { SaveError } from "../shell/SaveError";
import { DiscardSheet } from "./DiscardSheet";
import { Screen, type ScreenProps } from "./Screen";
import type { FormRoute } from "./useFormRoute";

interface FormScreenProps extends Omit<ScreenProps, "kind" | "footer"> {
  form: FormRoute;
  /** Undefined disables Save. */
  onSave: (() => void) | undefined;
  /** The labels of the fields that block Save, whose own errors may be scrolled out of view. */
  invalidFieldLabels?: string[];
  /** Pinned above Save. */
  secondaryButton?: ReactNode;
  scrollResetKey?: unknown;
}

export const FormScreen = ({
  form,
  onSave,
  invalidFieldLabels = [],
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
        {form.hasFailed && <SaveError />}
        {invalidFieldLabels.length > 0 && (
          <AppText variant="caption" tone="danger" style={layout.centredText}>
            {translate("form.checkFields", { fields: joinList(invalidFieldLabels) })}
          </AppText>
        )}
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
