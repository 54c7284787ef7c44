import { router } from "expo-router";
import { useMemo } from "react";
import { Chip, TrendingUpIcon } from "../../components";
import { formatLabelled, translate } from "../../i18n";
import type { Rotation } from "../../models/entities/entities";
import type { MatchHistory } from "../../models/history/matchHistory";
import { getCurrentPower } from "../../stats/power";
import { formatPower } from "../common/figures";

export const PowerChip = ({ history, rotation }: { history: MatchHistory; rotation: Rotation }) => {
  const current = useMemo(() => getCurrentPower(history, rotation), [history, rotation]);
  const label = translate("field.power");
  const value =
    current?.power === undefined ? undefined : formatPower(current.power, current.change);
  return (
    <Chip
      label={value ?? label}
      aria-label={formatLabelled(label, value ?? translate("common.notSet"))}
      accessibilityHint={translate("power.enter")}
      isOn={false}
      isRaised
      icon={TrendingUpIcon}
      disabled={!current}
      onPress={() =>
        router.navigate({ pathname: "/match/power", params: { id: current?.matchId } })
      }
    />
  );
};
