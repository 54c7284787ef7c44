import { memoizeByValue } from "../utils/memoize";
import type { MatchSelection } from "./selection";
import { type WinRecord, createWinRecord } from "./winRecord";

type RecordsByRule = Map<string | null, WinRecord>;

/** Records by stage id and then by rule id. A pair without matches has no entry. */
export const getStageRuleGrid = (selection: MatchSelection) => {
  const grid = new Map<string | null, RecordsByRule>();
  const getStageRecords = memoizeByValue<string | null, RecordsByRule>(() => new Map(), grid);
  for (const { page, rows } of selection) {
    const wins = page.getColumn("wins");
    const stages = page.getColumn("stageId");
    const rules = page.getColumn("ruleId");
    const recordsByStageIndex = stages.ids.map(getStageRecords);
    for (const row of rows) {
      const recordsByRule = recordsByStageIndex[stages.indexes[row]];
      const ruleId = rules.ids[rules.indexes[row]];
      let record = recordsByRule.get(ruleId);
      if (!record) {
        record = createWinRecord();
        recordsByRule.set(ruleId, record);
      }
      record.matchCount++;
      record.winCount += wins[row];
    }
  }
  return grid;
};
