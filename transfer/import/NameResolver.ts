import {
  type Catalogue,
  createItem,
  getFieldItems,
  getNameKey,
} from "../../models/entities/catalogue";
import type { CatalogueItem } from "../../models/entities/entities";
import type { ReferenceField } from "../../models/entities/matchFields";
import { memoizeByValue } from "../../utils/memoize";
import { normalizeName } from "../../utils/text";

/** A name in a file that no active item has. */
export interface UnknownName {
  /** Identifies the name across plans. */
  key: string;
  field: ReferenceField;
  /** The archived item that has this name, or the item that would be created for it. */
  item: CatalogueItem;
  /** The existing item that the user has mapped the name to. */
  targetId?: string;
}

/** An active item's own name comes before an alias, and an alias before an archived item's name. */
const indexItemsByName = (items: CatalogueItem[]) =>
  new Map<string, CatalogueItem>([
    ...items.filter((item) => item.archived).map((item) => [getNameKey(item), item] as const),
    ...items.flatMap((item) =>
      (item.aliases ?? []).map((alias) => [normalizeName(alias), item] as const),
    ),
    ...items.filter((item) => !item.archived).map((item) => [getNameKey(item), item] as const),
  ]);

/** Turns the names in files into item ids. */
export class NameResolver {
  readonly unknownNames = new Map<string, UnknownName>();

  constructor(
    private readonly catalogue: Catalogue,
    private readonly targetIds: ReadonlyMap<string, string | undefined>,
    private readonly createId: () => string,
  ) {}

  readonly resolveName = (name: string, field: ReferenceField): string =>
    this.getFieldResolver(field === "opponentWeaponIds" ? "weaponId" : field)(name);

  private readonly getFieldResolver = memoizeByValue((field: ReferenceField) => {
    const itemsByName = indexItemsByName(getFieldItems(this.catalogue, field));
    return memoizeByValue((name: string) => {
      const nameKey = normalizeName(name);
      const item = itemsByName.get(nameKey);
      if (item && (!item.archived || getNameKey(item) !== nameKey)) return item.id;

      const key = `${field}:${nameKey}`;
      const unknownName = this.unknownNames.get(key) ?? {
        key,
        field,
        item: item ?? createItem(field, this.createId(), name),
        targetId: this.targetIds.get(key),
      };
      this.unknownNames.set(key, unknownName);
      return unknownName.targetId ?? unknownName.item.id;
    });
  });
}
