import type { Player } from "./entities";
import {
  CATALOGUE_LISTS,
  type CatalogueList,
  DIMENSIONS,
  type Dimension,
  FIELDS_BY_DIMENSION,
  type MatchField,
  getFieldSpec,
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
