import { HOUR_MS } from "../../utils/calendar";
import { toggleItem } from "../../utils/collections";
import { type Catalogue, findItem } from "./catalogue";
import type { CatalogueItem, CurrentSetup, Rotation } from "./entities";

export const EMPTY_ROTATION: Rotation = {
  lobbyId: null,
  ruleId: null,
  stageId: null,
  secondStageId: null,
};

/** The distinct stages of `rotation`: none, one or two. */
export const getRotationStageIds = ({ stageId, secondStageId }: Rotation): string[] =>
  Array.from(new Set([stageId, secondStageId])).filter((id) => id !== null);

export const getRotationStages = (catalogue: Catalogue, rotation: Rotation): CatalogueItem[] =>
  getRotationStageIds(rotation).flatMap((id) => findItem(catalogue.stages, id) ?? []);

/** Ensures that `secondStageId` is set only beside a different `stageId`. */
export const normalizeRotation = (rotation: Rotation): Rotation => {
  const [stageId = null, secondStageId = null] = getRotationStageIds(rotation);
  return { lobbyId: rotation.lobbyId, ruleId: rotation.ruleId, stageId, secondStageId };
};

/** Adds or removes a stage. A third one replaces the first. */
export const toggleRotationStage = (rotation: Rotation, id: string): Rotation => {
  const [stageId = null, secondStageId = null] = toggleItem(
    getRotationStageIds(rotation),
    id,
  ).slice(-2);
  return { ...rotation, stageId, secondStageId };
};

const ROTATION_LENGTH_MS = 2 * HOUR_MS;

/** The other players' setups that are recent enough to be the game's current rotation. */
export const listRecentSetups = (
  setups: CurrentSetup[],
  playerId: string,
  now: number,
): CurrentSetup[] =>
  setups.filter(
    (setup) =>
      setup.playerId !== playerId &&
      setup.stageId !== null &&
      now - setup.updatedAt < ROTATION_LENGTH_MS,
  );
