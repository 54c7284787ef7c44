import { router } from "expo-router";
import { memo } from "react";
import { GestureButton, MatchSummary, SwipeableRow } from "../../components";
import { translate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { Match } from "../../models/entities/entities";
import { useClockSettings, useToday } from "./clock";
import { describeMatch, getMatchSummary } from "./matchText";

interface MatchRowProps {
  catalogue: Catalogue;
  match: Match;
  formatTime: (match: Match, today: number) => string;
  /** Enables swipe to delete. */
  onDelete?: (match: Match) => void;
}

export const MatchRow = memo(function MatchRow({
  catalogue,
  match,
  formatTime,
  onDelete,
}: MatchRowProps) {
  useClockSettings();
  const time = formatTime(match, useToday());
  const label = describeMatch(catalogue, match);
  const summary = <MatchSummary {...getMatchSummary(catalogue, match)} time={time} />;
  const openMatch = () => router.navigate({ pathname: "/match/[id]", params: { id: match.id } });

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
});
