import type { StageNote } from "./entities";

export type StageNoteKey = Pick<StageNote, "playerId" | "ruleId" | "stageId">;

export const hasStageNoteKey = (note: StageNote, key: StageNoteKey): boolean =>
  note.playerId === key.playerId && note.ruleId === key.ruleId && note.stageId === key.stageId;

/** A merge can leave several notes under one key. They read as one until the next edit. */
export const getStageNoteText = (notes: StageNote[], key: StageNoteKey): string =>
  notes
    .filter((note) => hasStageNoteKey(note, key))
    .map((note) => note.text)
    .join("\n\n");
