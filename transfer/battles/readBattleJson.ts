import { FileRefusal } from "../../models/services/fileErrors";
import type { ProgressListener } from "../../utils/progress";
import { parseJson } from "../../utils/text";
import type { ByteStream } from "../bytes/byteStream";
import { forEachLine } from "../bytes/textStream";
import type { SourceRow } from "../import/sourceRow";
import { BattleCollector } from "./BattleCollector";

/** Reads one JSON value, or one on each line. */
export const readBattleJson = async (
  name: string,
  stream: ByteStream,
  onProgress?: ProgressListener,
): Promise<SourceRow[]> => {
  const collector = new BattleCollector();
  // Stays empty if the first line is a whole value.
  const documentLines: string[] = [];
  let valueCount = 0;

  const addLine = (text: string) => {
    if (!/\S/.test(text)) return;
    if (valueCount > 0) return collector.addText(text, { name, line: ++valueCount });
    const isFirstLine = documentLines.length === 0;
    if (isFirstLine && !/^\s*[[{]/.test(text))
      throw new FileRefusal({ code: "noBattlesInArchive" });
    const json = isFirstLine ? parseJson(text) : undefined;
    if (json === undefined) documentLines.push(text);
    else collector.addJson(json, { name, line: ++valueCount });
  };
  await forEachLine(stream, addLine, onProgress);

  if (valueCount === 0) {
    const json = parseJson(documentLines.join("\n"));
    if (json === undefined) throw new FileRefusal({ code: "truncatedJson" });
    collector.addJson(json, { name });
  }
  return collector.getRows({ code: "noBattles" });
};
