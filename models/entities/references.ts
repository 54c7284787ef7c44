import {
  type FieldValue,
  type FieldValues,
  REFERENCE_FIELDS,
  type ReferenceField,
  getFieldSpec,
  listValueIds,
} from "./matchFields";

/** Anything that can refer to catalogue items: a match, preset, setup or stage note. */
export type Referrer = Partial<Pick<FieldValues, ReferenceField>> & {
  secondStageId?: string | null;
};

/** Each member of a `Referrer`, with the field whose kind of item it holds. */
const REFERENCE_MEMBERS: { member: keyof Referrer; field: ReferenceField }[] = [
  ...REFERENCE_FIELDS.map((field) => ({ member: field, field })),
  { member: "secondStageId", field: "stageId" },
];

export const listReferences = (referrer: Referrer) => {
  const references: { member: keyof Referrer; field: ReferenceField; id: string }[] = [];
  for (const { member, field } of REFERENCE_MEMBERS) {
    for (const id of listValueIds(referrer[member])) references.push({ member, field, id });
  }
  return references;
};

export const refersToItem = (referrer: Referrer, itemId: string): boolean =>
  listReferences(referrer).some(({ id }) => id === itemId);

/** Replaces each id by the result of `mapId`. Null removes it. */
export const mapReferences = <Entity extends Referrer>(
  entity: Entity,
  mapId: (id: string, field: ReferenceField) => string | null,
): Entity => {
  const updates: Partial<Record<keyof Referrer, FieldValue>> = {};
  for (const { member, field } of REFERENCE_MEMBERS) {
    const value: Referrer[keyof Referrer] = entity[member];
    const spec = getFieldSpec(field);
    if (typeof value === "string") updates[member] = mapId(value, field);
    else if (value?.length && spec.kind === "items") {
      const ids = value.flatMap((id) => mapId(id, field) ?? []);
      updates[member] = spec.allowsDuplicates ? ids : Array.from(new Set(ids));
    }
  }
  return { ...entity, ...updates };
};

export const replaceReference = <Entity extends Referrer>(
  entity: Entity,
  sourceId: string,
  targetId: string | null,
): Entity => mapReferences(entity, (id) => (id === sourceId ? targetId : id));
