import {
  BLANK_FIELD_VALUES,
  FIELD_SPECS,
  MATCH_FIELDS,
  type MatchField,
} from "../../models/entities/matchFields";
import { MAX_IMPORT_ROWS } from "../../models/rules/limits";
import { isValidTimestamp } from "../../models/rules/validation";
import { type FileError, FileRefusal } from "../../models/services/fileErrors";
import { createRecord } from "../../utils/collections";
import { parseJson } from "../../utils/text";
import { createBattleFingerprint } from "../import/fingerprint";
import { type RowOrigin, type SourceRow, isOutcome } from "../import/sourceRow";
import { formatListCell } from "../tables/cells";
import { createFieldsParser } from "../tables/parseFields";
import type { Battle, BattleFormat } from "./battleFormat";
import { BATTLE_FORMATS, identifyJson } from "./identifyJson";

const formatCell = (value: Battle["fields"][MatchField]): string => {
  if (typeof value !== "object" || value === null) return String(value ?? "");
  // A tricolor battle has six opponents, and any four of them would mislead.
  return value.length > FIELD_SPECS.opponentWeaponIds.maxCount ? "" : formatListCell(value);
};

const createInvalidRow = (origin: RowOrigin): SourceRow => ({
  origin,
  fingerprint: createBattleFingerprint("x", `${origin.name}:${origin.line}`),
  player: "",
  playerSlot: null,
  time: null,
  durationMs: null,
  outcome: null,
  fields: BLANK_FIELD_VALUES,
  rejection: { reason: "invalidBattle" },
  warnings: [],
  isDuplicate: false,
});

/** Turns the JSON values of one file into rows, and keeps nothing else of them. */
export class BattleCollector {
  private readonly rows: SourceRow[] = [];
  private readonly parseFields = createFieldsParser();
  private hasBattles = false;
  private contentError: FileError | undefined;

  addJson(json: unknown, origin: RowOrigin): void {
    if (Array.isArray(json))
      return json.forEach((entry, index) => this.addJson(entry, { ...origin, line: index + 1 }));
    for (const format of BATTLE_FORMATS) {
      const values = format.findBattles(json);
      if (!values) continue;
      this.hasBattles = true;
      return values.forEach((value, index) =>
        this.addBattle(format, value, values.length > 1 ? { ...origin, line: index + 1 } : origin),
      );
    }
    const code = identifyJson(json);
    if (code !== "noBattles") this.contentError ??= { code };
  }

  /** Text that is not JSON costs one row, not the file. */
  addText(text: string, origin: RowOrigin): void {
    const json = parseJson(text);
    if (json === undefined) this.addRow(createInvalidRow(origin));
    else this.addJson(json, origin);
  }

  /** Refuses a file without battles, with `defaultError` if nothing in it was recognised. */
  getRows(defaultError: FileError): SourceRow[] {
    if (!this.hasBattles) throw new FileRefusal(this.contentError ?? defaultError);
    return this.rows;
  }

  private addRow(row: SourceRow) {
    if (this.rows.push(row) > MAX_IMPORT_ROWS) throw new FileRefusal({ code: "tooManyMatches" });
  }

  private addBattle(format: BattleFormat, value: unknown, origin: RowOrigin) {
    const battle = format.readBattle(value);
    if (!battle || !isValidTimestamp(battle.startedAt))
      return this.addRow(createInvalidRow(origin));
    const { outcome, durationSeconds } = battle;
    const { fields, warnings, rejection } = this.parseFields(
      createRecord(MATCH_FIELDS, (field) => formatCell(battle.fields[field])),
    );
    this.addRow({
      origin,
      fingerprint: createBattleFingerprint(format.code, battle.id),
      player: "",
      playerSlot: null,
      time: { playedAt: battle.startedAt, playedOn: null },
      durationMs: durationSeconds ? durationSeconds * 1000 : null,
      outcome: isOutcome(outcome) ? outcome : null,
      fields,
      rejection: isOutcome(outcome) ? rejection : { reason: outcome ?? "unknownOutcome" },
      warnings,
      isDuplicate: false,
    });
  }
}
