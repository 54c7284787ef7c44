import type { ReactElement } from "react";
import { Dot, GeneratedBlot } from "../../components";
import { type Catalogue, findItem } from "../../models/entities/catalogue";
import { getRuleColor } from "./labels";

/** A stage's blot or a rule's dot. Other items have no mark. */
export const renderItemMark = (
  catalogue: Catalogue,
  id: string | null | undefined,
  blotSize?: number,
): ReactElement | undefined => {
  if (id && findItem(catalogue.stages, id)) return <GeneratedBlot id={id} size={blotSize} />;
  const color = getRuleColor(catalogue, id);
  return color === undefined ? undefined : <Dot color={color} />;
};
