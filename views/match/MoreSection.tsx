import { router } from "expo-router";
import { Fragment, type ReactNode, useRef, useState } from "react";
import { StyleSheet, type TextInput, View, type ViewStyle } from "react-native";
import {
  Button,
  ChevronDownIcon,
  ChevronUpIcon,
  RowGroup,
  SlidersHorizontalIcon,
  layout,
  useIsLargeText,
} from "../../components";
import { translate } from "../../i18n";
import { getActivePlayer } from "../../models/database";
import type { TypedField } from "../../models/drafts/matchDraft";
import {
  FREE_TEXT_FIELDS,
  MULTI_ITEM_FIELDS,
  listFieldsWith,
} from "../../models/entities/matchFields";
import { isFieldTracked } from "../../models/entities/tracking";
import { changes } from "../../store/changes";
import { SaveError } from "../common/saving/SaveError";
import { useSaveAction } from "../common/saving/useSaveAction";
import { useCommitChange, useDocuments } from "../common/storeHooks";
import { DraftItemsField } from "./DraftItemField";
import { DraftFieldError, DraftTextField } from "./DraftTextField";
import type { DraftStore } from "./draftStore";

const COUNT_FIELDS = listFieldsWith({ section: "counts" });
const DETAIL_FIELDS = [
  ...listFieldsWith({ section: "details", kind: "number" }),
  ...FREE_TEXT_FIELDS,
];

/** The counts come before `children`, so that they are in view above the keyboard. The rest follows. */
export const MoreSection = ({ draft, children }: { draft: DraftStore; children: ReactNode }) => {
  const isLargeText = useIsLargeText();
  const documents = useDocuments();
  const player = getActivePlayer(documents);
  const commitChange = useCommitChange();
  const { trackSave, failure } = useSaveAction();
  const inputsRef = useRef<Partial<Record<TypedField, TextInput | null>>>({});
  const detailFields = DETAIL_FIELDS.filter((field) => isFieldTracked(player, field));
  const itemsFields = MULTI_ITEM_FIELDS.filter((field) => isFieldTracked(player, field));
  const typedFields = [...COUNT_FIELDS, ...detailFields];
  const [isExpanded, setIsExpanded] = useState(
    () =>
      documents.preferences.expandedFormPlayerIds.includes(player.id) ||
      [...typedFields, ...itemsFields].some((field) => draft.getValue()[field].length > 0),
  );
  const [wasToggled, setWasToggled] = useState(false);

  const toggleExpansion = () => {
    setIsExpanded(!isExpanded);
    setWasToggled(true);
    trackSave(() =>
      commitChange(changes.formExpansionChanged({ playerId: player.id, isExpanded: !isExpanded })),
    );
  };

  const renderField = (field: TypedField, style?: ViewStyle) => (
    <DraftTextField
      key={field}
      ref={(input) => {
        inputsRef.current[field] = input;
      }}
      draft={draft}
      field={field}
      autoFocus={wasToggled && field === typedFields[0]}
      onSubmitEditing={() =>
        inputsRef.current[typedFields[typedFields.indexOf(field) + 1]]?.focus()
      }
      style={style}
    />
  );

  return (
    <>
      {isExpanded && (
        <View style={layout.fieldRow}>
          {COUNT_FIELDS.map((field) =>
            renderField(field, isLargeText ? styles.halfWidth : styles.quarterWidth),
          )}
        </View>
      )}
      {COUNT_FIELDS.map((field) => (
        <DraftFieldError key={field} draft={draft} field={field} />
      ))}
      {children}
      <Button
        variant="plain"
        icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
        label={translate("match.more")}
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
      />
      {failure && <SaveError error={failure.error} />}
      {detailFields.map((field) => (
        <Fragment key={field}>
          {isExpanded && renderField(field)}
          <DraftFieldError draft={draft} field={field} />
        </Fragment>
      ))}
      {isExpanded && itemsFields.length > 0 && (
        <RowGroup>
          {itemsFields.map((field) => (
            <DraftItemsField key={field} draft={draft} field={field} />
          ))}
        </RowGroup>
      )}
      {isExpanded && (
        <Button
          variant="plain"
          icon={SlidersHorizontalIcon}
          label={translate("tracking.title")}
          onPress={() => router.navigate("/tracking")}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  quarterWidth: { flexGrow: 1, flexBasis: "20%" },
  halfWidth: { flexGrow: 1, flexBasis: "45%" },
});
