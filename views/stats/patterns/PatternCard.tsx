import { useState } from "react";
import { AppText, DisclosureRow, LinkRow, RowGroup, SPACING, Touchable } from "../../../components";
import { formatLabelled, translate } from "../../../i18n";
import type { MatchFilter } from "../../../stats/filter";
import type { Pattern } from "../../../stats/patterns/patterns";
import { RecordLine } from "../../common/RecordLine";
import { useClockSettings } from "../../common/clock";
import { describeRecord, formatOptionalDecimal } from "../../common/figures";
import { openMatches } from "../../history/matchesLink";
import { answerPattern, hasClearGroup, listGroupLabels } from "./patternText";

/** A question and its answer. The figures are folded away unless they have something to say. */
export const PatternCard = ({ pattern, filter }: { pattern: Pattern; filter: MatchFilter }) => {
  // The hours in the labels depend on the clock's settings, which the compiler cannot see.
  "use no memo";
  useClockSettings();
  const { name, records, verdicts, averages } = pattern;
  const [isExpanded, setIsExpanded] = useState(averages !== undefined || hasClearGroup(pattern));
  const texts = { title: translate(`insights.${name}`), subtitle: answerPattern(pattern) };
  if (pattern.missingMatchCount > 0)
    return (
      <RowGroup>
        <LinkRow {...texts} />
      </RowGroup>
    );

  const renderGroup = (title: string, index: number) =>
    records[index].matchCount > 0 && (
      <Touchable
        key={title}
        aria-label={formatLabelled(title, describeRecord(records[index]))}
        onPress={() => openMatches({ title, filter, group: { pattern: name, index } })}
      >
        <RecordLine name={title} record={records[index]} verdict={verdicts[index]} />
      </Touchable>
    );

  return (
    <RowGroup>
      <DisclosureRow
        {...texts}
        subtitleVariant="detail"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && listGroupLabels(pattern).map(renderGroup)}
      {isExpanded && averages && (
        <AppText variant="detail" style={{ padding: SPACING.row }}>
          {translate("insights.outcomeAverages", {
            wins: formatOptionalDecimal(averages.win.value),
            losses: formatOptionalDecimal(averages.lose.value),
          })}
        </AppText>
      )}
    </RowGroup>
  );
};
