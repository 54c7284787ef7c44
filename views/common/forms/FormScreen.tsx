import type { ReactNode } from "react";
import { AppText, Button, FormBody, layout } from "../../../components";
import { translate } from "../../../i18n";
import { Screen, type ScreenProps } from "../Screen";
import { SaveError } from "../saving/SaveError";
import { DiscardSheet } from "./DiscardSheet";
import type { FormRoute } from "./useFormRoute";

interface FormScreenProps extends Omit<ScreenProps, "kind" | "footer"> {
  form: FormRoute;
  /** Undefined disables Save. */
  onSave: (() => void) | undefined;
  /** The labels of the fields that block Save, whose own errors may be scrolled out of view. */
  invalidFieldLabels?: string;
  /** Pinned above Save. */
  footer?: ReactNode;
  scrollResetKey?: unknown;
}

export const FormScreen = ({
  form,
  onSave,
  invalidFieldLabels = "",
  footer,
  scrollResetKey,
  children,
  ...screenProps
}: FormScreenProps) => (
  <Screen {...screenProps} kind="modal">
    <FormBody
      scrollResetKey={scrollResetKey}
      contentStyle={layout.sections}
      footer={
        <>
          {form.failure && <SaveError error={form.failure.error} />}
          {invalidFieldLabels.length > 0 && (
            <AppText variant="caption" tone="danger" style={layout.centredText}>
              {translate("form.checkFields", { fields: invalidFieldLabels })}
            </AppText>
          )}
          {footer}
          <Button
            variant="primary"
            label={translate("common.save")}
            disabled={!onSave}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
    </FormBody>
    <DiscardSheet form={form} />
  </Screen>
);
