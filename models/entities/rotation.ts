import { type Catalogue, findItem } from "./catalogue";
import type { CatalogueItem, Rotation } from "./entities";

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
