import { memoizeByReference } from "../../utils/memoize";
import { type Documents, getRotation } from "../database";
import type { MatchValues, Player, Rotation } from "./entities";
import {
  CATALOGUE_LISTS,
  type CatalogueList,
  DIMENSIONS,
  type Dimension,
  FIELDS_BY_DIMENSION,
  type MatchField,
  OPT_IN_FIELDS,
  getFieldSpec,
  isBlankValue,
} from "./matchFields";

export const isFieldTracked = (player: Player, field: MatchField): boolean =>
  !getFieldSpec(field).isOptIn ||
  player.trackedFields.some((trackedField) => trackedField === field);

export const listTrackedDimensions = (player: Player): Dimension[] =>
  DIMENSIONS.filter((dimension) => isFieldTracked(player, FIELDS_BY_DIMENSION[dimension][0]));

/** The catalogue is shared, so it shows a list once any player tracks it. */
export const listTrackedLists = (players: Player[]): CatalogueList[] =>
  CATALOGUE_LISTS.filter((list) =>
    players.some((player) => listTrackedDimensions(player).includes(list)),
  );

/** Returns `player` with every opt-in field turned on that one of their `matches` holds. */
export const trackUsedFields = (player: Player, matches: readonly MatchValues[]): Player => ({
  ...player,
  trackedFields: OPT_IN_FIELDS.filter(
    (field) =>
      isFieldTracked(player, field) ||
      matches.some((match) => match.playerId === player.id && !isBlankValue(match[field])),
  ),
});

const removeLobby = memoizeByReference((rotation: Rotation): Rotation => ({
  ...rotation,
  lobbyId: null,
}));

/** The rotation that new matches inherit. A lobby that is not tracked is kept, but not used. */
export const getTrackedRotation = (documents: Documents, player: Player): Rotation => {
  const rotation = getRotation(documents, player.id);
  return isFieldTracked(player, "lobbyId") ? rotation : removeLobby(rotation);
};
