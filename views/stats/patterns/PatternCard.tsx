import { useState } from "react";
import { AppText, DisclosureRow, LinkRow, RowGroup, SPACING, Touchable } from "../../../components";
import { formatLabelled, translate } from "../../../i18n";
import type { MatchFilter } from "../../../stats/filter";
import type { Pattern } from "../../../stats/patterns/patterns";
import type { Average } from "../../../stats/totals";
import { RecordLine } from "../../common/RecordLine";
import { NO_VALUE, describeRecord } from "../../common/figures";
import { openMatches } from "../../history/matchesLink";
import { answerPattern, hasClearGroup, listGroupLabels } from "./patternText";

/** A question and its answer. The figures are folded away unless they have something to say. */
export const PatternCard = ({ pattern, filter }: { pattern: Pattern; filter: MatchFilter }) => {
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
  const formatValue = ({ value }: Average) => value?.toFixed(1) ?? NO_VALUE;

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
            wins: formatValue(averages.win),
            losses: formatValue(averages.lose),
          })}
        </AppText>
      )}
    </RowGroup>
  );
};
