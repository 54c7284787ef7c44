import { router } from "expo-router";
import { memo } from "react";
import { shallowEqual } from "react-redux";
import { CheckMark, GestureButton, MatchSummary, SwipeableRow, Touchable } from "../../components";
import { translate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { Match } from "../../models/entities/entities";
import { useClockSettings, useToday } from "./clock";
import { describeMatch, getMatchSummary } from "./matchText";

interface MatchRowProps {
  catalogue: Catalogue;
  match: Match;
  formatTime: (match: Match, today: number) => string;
  /** True below a heading that names the rule. */
  omitsRule?: boolean;
  /** Makes the row a checkbox. */
  checkbox?: { isChecked: boolean; onToggle: () => void };
  /** Enables swipe to delete. */
  onDelete?: (match: Match) => void;
}

// A save rebuilds the newest page, and with it the objects of matches that did not change.
const arePropsEqual = (previous: MatchRowProps, next: MatchRowProps) =>
  shallowEqual(previous.match, next.match) &&
  shallowEqual({ ...previous, match: next.match }, next);

export const MatchRow = memo(function MatchRow({
  catalogue,
  match,
  formatTime,
  omitsRule,
  checkbox,
  onDelete,
}: MatchRowProps) {
  // The formatted time depends on the clock's settings, which the compiler cannot see.
  "use no memo";
  useClockSettings();
  const time = formatTime(match, useToday());
  const label = describeMatch(catalogue, match);
  const summary = (
    <MatchSummary
      {...getMatchSummary(catalogue, match)}
      {...(omitsRule && { rule: "" })}
      time={time}
      trailing={checkbox && <CheckMark kind="checkbox" isChecked={checkbox.isChecked} />}
    />
  );
  const openMatch = () => router.navigate({ pathname: "/match/[id]", params: { id: match.id } });

  if (checkbox) {
    return (
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={checkbox.isChecked}
        onPress={checkbox.onToggle}
      >
        {summary}
      </Touchable>
    );
  }
  if (!onDelete) {
    return (
      <GestureButton accessibilityLabel={label} onPress={openMatch}>
        {summary}
      </GestureButton>
    );
  }
  return (
    <SwipeableRow
      contentId={match.id}
      label={label}
      deleteLabel={translate("common.delete")}
      onPress={openMatch}
      onDelete={() => onDelete(match)}
    >
      {summary}
    </SwipeableRow>
  );
}, arePropsEqual);
