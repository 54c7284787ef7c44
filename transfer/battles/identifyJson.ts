import { splatNet2Format } from "../formats/splatnet2/splatNet2Format";
import { splatNet3Format } from "../formats/splatnet3/splatNet3Format";
import { statInkFormat } from "../formats/statink/statInkFormat";
import { getJsonMember } from "./battleFormat";

export const BATTLE_FORMATS = [splatNet3Format, statInkFormat, splatNet2Format];

const SALMON_RUN_PATHS = [
  ["coopHistoryDetail"],
  ["data", "coopHistoryDetail"],
  ["coops", "0"],
  ["golden_eggs"],
  ["job_id"],
  ["results", "0", "job_id"],
];

/** Says what a parsed JSON file holds, as the code of the refusal that it gets in the wrong place. */
export const identifyJson = (
  json: unknown,
): "isBattles" | "isBackup" | "isSalmonRun" | "noBattles" => {
  if (Array.isArray(json)) return identifyJson(json[0]);
  if (getJsonMember(json, "schemaVersion") !== undefined) return "isBackup";
  if (BATTLE_FORMATS.some((format) => format.findBattles(json))) return "isBattles";
  const isSalmonRun =
    getJsonMember(json, "type") === "COOP" ||
    SALMON_RUN_PATHS.some((keys) => getJsonMember(json, ...keys) !== undefined);
  return isSalmonRun ? "isSalmonRun" : "noBattles";
};
