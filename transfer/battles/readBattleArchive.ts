import type { ByteSource } from "../../models/services/services";
import { type ProgressListener, processInSequence } from "../../utils/progress";
import type { ZipEntry } from "../bytes/zipDirectory";
import { assertReadableEntries, readZipEntry } from "../bytes/zipEntry";
import type { SourceRow } from "../import/sourceRow";
import { BattleCollector } from "./BattleCollector";

const SALMON_RUN_PATH = /(^|\/)(coops\/|coop_results)/;
const METADATA_PATH = /(^|\/)(__MACOSX\/|\._|overview[^/]*$)/;

/** Reads a zip of JSON files, one entry at a time. */
export const readBattleArchive = async (
  source: ByteSource,
  allEntries: ZipEntry[],
  onProgress?: ProgressListener,
): Promise<SourceRow[]> => {
  const jsonEntries = allEntries.filter(
    (entry) => /\.json$/i.test(entry.path) && !METADATA_PATH.test(entry.path),
  );
  const entries = jsonEntries.filter((entry) => !SALMON_RUN_PATH.test(entry.path));
  assertReadableEntries(entries);

  const collector = new BattleCollector();
  const decoder = new TextDecoder();
  await processInSequence(
    entries,
    async (entry, onEntryProgress) =>
      collector.addText(decoder.decode(await readZipEntry(source, entry, onEntryProgress)), {
        name: entry.path,
      }),
    onProgress,
  );
  return collector.getRows({
    code: entries.length < jsonEntries.length ? "isSalmonRun" : "noBattlesInArchive",
  });
};
