import { router } from "expo-router";
import {
  ActionRow,
  ChevronRightIcon,
  RowGroup,
  SectionHeading,
  SlidersHorizontalIcon,
  UserIcon,
  UserPlusIcon,
  usePalette,
} from "../../components";
import { formatMatchCount, joinDetails, joinList, translate } from "../../i18n";
import { getHistory } from "../../models/database";
import { PLAYER_SLOTS, type PlayerSlot } from "../../models/entities/entities";
import { OPT_IN_FIELDS } from "../../models/entities/matchFields";
import { countMatches } from "../../models/history/matchHistory";
import { useDatabase } from "../common/storeHooks";

export const PlayersSection = () => {
  const palette = usePalette();
  const database = useDatabase();

  const renderSlot = (slot: PlayerSlot) => {
    const player = database.players.find((candidate) => candidate.slot === slot);
    const openSlot = () => router.navigate({ pathname: "/player", params: { slot } });
    if (!player) {
      return (
        <ActionRow
          key={slot}
          icon={UserPlusIcon}
          tone="accent"
          title={translate("settings.addPlayer", { slot })}
          onPress={openSlot}
        />
      );
    }
    const matchCount = countMatches(getHistory(database, player.id));
    return (
      <ActionRow
        key={slot}
        icon={UserIcon}
        title={player.name}
        subtitle={joinDetails([translate("setup.player", { slot }), formatMatchCount(matchCount)])}
        trailing={<ChevronRightIcon size={18} color={palette.muted} />}
        onPress={openSlot}
      />
    );
  };

  return (
    <>
      <SectionHeading title={translate("settings.players")} style={{ paddingTop: 0 }} />
      <RowGroup>
        {PLAYER_SLOTS.map(renderSlot)}
        <ActionRow
          icon={SlidersHorizontalIcon}
          title={translate("tracking.title")}
          subtitle={joinList(OPT_IN_FIELDS.map((field) => translate(`field.${field}`)))}
          trailing={<ChevronRightIcon size={18} color={palette.muted} />}
          onPress={() => router.navigate("/tracking")}
        />
      </RowGroup>
    </>
  );
};
