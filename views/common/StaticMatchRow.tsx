import { View } from "react-native";
import { MatchSummary } from "../../components";
import type { Catalogue } from "../../models/entities/catalogue";
import type { MatchValues } from "../../models/entities/entities";
import { formatPlayedTime } from "./labels";
import { describeMatch, getMatchSummary } from "./matchText";

/** A match with its full date, which cannot be tapped. */
export const StaticMatchRow = ({
  catalogue,
  match,
}: {
  catalogue: Catalogue;
  match: MatchValues;
}) => (
  <View accessible role="group" aria-label={describeMatch(catalogue, match)}>
    <MatchSummary
      {...getMatchSummary(catalogue, match)}
      time={formatPlayedTime(match)}
      hasLongTime
    />
  </View>
);
