import { ChevronDownIcon, ChevronUpIcon } from "../marks/icons";
import { usePalette } from "../theme/display";
import { ActionRow, type ActionRowProps } from "./ActionRow";

/** A row that folds and unfolds what follows it. */
export const DisclosureRow = ({
  isExpanded,
  ...props
}: ActionRowProps & { isExpanded: boolean }) => {
  const palette = usePalette();
  const Chevron = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <ActionRow
      titleVariant="strong"
      aria-expanded={isExpanded}
      trailing={<Chevron size={18} color={palette.secondary} />}
      {...props}
    />
  );
};
