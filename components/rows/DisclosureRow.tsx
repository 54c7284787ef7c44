import { Chevron } from "../marks/Chevron";
import { ActionRow, type ActionRowProps } from "./ActionRow";

/** A row that folds and unfolds what follows it. */
export const DisclosureRow = ({
  isExpanded,
  ...props
}: ActionRowProps & { isExpanded: boolean }) => (
  <ActionRow
    titleVariant="strong"
    aria-expanded={isExpanded}
    trailing={<Chevron direction={isExpanded ? "up" : "down"} />}
    {...props}
  />
);
