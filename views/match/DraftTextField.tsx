import type { ComponentProps } from "react";
import { Platform, type TextInputProps } from "react-native";
import { ErrorMessage, TextField } from "../../components";
import { formatLabelled, translate } from "../../i18n";
import { type TypedField, parseTypedField } from "../../models/drafts/matchDraft";
import { FIELD_SPECS, type NumberSpec } from "../../models/entities/matchFields";
import { getFieldError } from "../common/labels";
import { type DraftStore, useDraftField, useDraftSelector } from "./draftStore";

interface DraftFieldProps {
  draft: DraftStore;
  field: TypedField;
}

export const getNumberInputProps = ({
  min,
  decimalPlaces,
}: NumberSpec): Omit<TextInputProps, "style"> => {
  if (min >= 0) return { inputMode: decimalPlaces > 0 ? "decimal" : "numeric" };
  // The number pads of iOS have no minus sign.
  return { keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric" };
};

export const DraftTextField = ({
  draft,
  field,
  ...props
}: DraftFieldProps & Partial<ComponentProps<typeof TextField>>) => {
  const [text, setText] = useDraftField(draft, field);
  const spec = FIELD_SPECS[field];
  const inputProps: Omit<TextInputProps, "style"> =
    spec.kind === "number"
      ? {
          ...getNumberInputProps(spec),
          returnKeyType: "next",
          // The iOS number pad has no return key, so React Native adds this button above it.
          inputAccessoryViewButtonLabel: translate("match.next"),
          submitBehavior: "submit",
        }
      : { multiline: true, scrollEnabled: false, autoCorrect: true };
  return (
    <TextField
      label={translate(field === "specials" ? "match.specialsShort" : `field.${field}`)}
      aria-label={translate(`field.${field}`)}
      value={text}
      isInvalid={!parseTypedField(field, text).ok}
      onChangeText={setText}
      {...inputProps}
      {...props}
    />
  );
};

/** Rendered apart from its field, so that it stays in view when More is closed. */
export const DraftFieldError = ({ draft, field }: DraftFieldProps) => {
  const error = useDraftSelector(draft, (current) =>
    getFieldError(parseTypedField(field, current[field])),
  );
  return (
    error !== undefined && (
      <ErrorMessage message={formatLabelled(translate(`field.${field}`), error)} />
    )
  );
};
