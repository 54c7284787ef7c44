import { useRef, useState } from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import {
  Button,
  ChevronDownIcon,
  ChevronUpIcon,
  ErrorMessage,
  SPACING,
  TextField,
  layout,
  useIsLargeText,
} from "../../components";
import { formatLabelled, translate } from "../../i18n";
import type { MatchDraft, MatchDraftErrors } from "../../models/drafts/matchDraft";
import { METRICS, type Metric } from "../../models/entities/entities";
import { changes } from "../../store/changes";
import { describeInputError } from "../common/labels";
import { SaveError } from "../common/saving/SaveError";
import { useSaveAction } from "../common/saving/useSaveAction";
import { useActivePlayer, useCommitChange } from "../common/storeHooks";

interface MoreSectionProps {
  draft: MatchDraft;
  errors: MatchDraftErrors;
  onChangeMetric: (metric: Metric, text: string) => void;
  onChangeNote: (text: string) => void;
}

const COUNT_METRICS = METRICS.filter((metric) => metric !== "points");

export const MoreSection = ({ draft, errors, onChangeMetric, onChangeNote }: MoreSectionProps) => {
  const isLargeText = useIsLargeText();
  const { database, player } = useActivePlayer();
  const commitChange = useCommitChange();
  // In the order of `METRICS`, followed by the note.
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const hasContent = draft.note !== "" || METRICS.some((metric) => draft.metrics[metric] !== "");
  const [isExpanded, setIsExpanded] = useState(
    hasContent || database.preferences.expandedFormPlayerIds.includes(player.id),
  );
  const [wasToggled, setWasToggled] = useState(false);
  const { trackSave, hasFailed } = useSaveAction();

  const toggleExpansion = () => {
    setIsExpanded(!isExpanded);
    setWasToggled(true);
    const change = changes.formExpansionChanged({ playerId: player.id, isExpanded: !isExpanded });
    trackSave(() => commitChange(change));
  };

  const renderMetric = (metric: Metric) => {
    const index = METRICS.indexOf(metric);
    const countStyle = isLargeText ? styles.halfWidth : styles.quarterWidth;
    return (
      <TextField
        key={metric}
        ref={(input) => {
          inputsRef.current[index] = input;
        }}
        label={translate(metric === "specials" ? "match.specialsShort" : `field.${metric}`)}
        aria-label={translate(`field.${metric}`)}
        autoFocus={wasToggled && index === 0}
        inputMode="numeric"
        returnKeyType="next"
        // The iOS number pad has no return key, so React Native adds this button above it.
        inputAccessoryViewButtonLabel={translate("match.next")}
        submitBehavior="submit"
        value={draft.metrics[metric]}
        isInvalid={errors[metric] !== undefined}
        onChangeText={(text) => onChangeMetric(metric, text)}
        onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
        style={metric !== "points" && countStyle}
      />
    );
  };

  // Errors are rendered apart from their fields, so that they stay in view when collapsed.
  const renderError = (field: Metric | "note") => {
    const error = errors[field];
    if (!error) return null;
    const message = formatLabelled(translate(`field.${field}`), describeInputError(error));
    return <ErrorMessage key={`${field}Error`} message={message} />;
  };

  return (
    <View style={layout.stack}>
      <Button
        variant="plain"
        icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
        label={translate("match.more")}
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        style={styles.toggle}
      />
      {hasFailed && <SaveError />}
      {isExpanded && <View style={layout.fieldRow}>{COUNT_METRICS.map(renderMetric)}</View>}
      {COUNT_METRICS.map(renderError)}
      {isExpanded && renderMetric("points")}
      {renderError("points")}
      {isExpanded && (
        <TextField
          ref={(input) => {
            inputsRef.current[METRICS.length] = input;
          }}
          label={translate("field.note")}
          multiline
          // iOS scrolls a multiline field above the keyboard only if the field itself cannot scroll.
          scrollEnabled={false}
          autoCorrect
          value={draft.note}
          isInvalid={errors.note !== undefined}
          onChangeText={onChangeNote}
        />
      )}
      {renderError("note")}
    </View>
  );
};

const styles = StyleSheet.create({
  toggle: { marginVertical: -SPACING.small },
  quarterWidth: { flexGrow: 1, flexBasis: "20%" },
  halfWidth: { flexGrow: 1, flexBasis: "45%" },
});
