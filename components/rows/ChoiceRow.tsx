import { CircleCheckIcon, CircleIcon, SquareCheckIcon, SquareIcon } from "../marks/icons";
import { usePalette } from "../theme/theme";
import { ActionRow, type ActionRowProps } from "./ActionRow";

interface ChoiceRowProps extends ActionRowProps {
  role: "checkbox" | "radio";
  isChecked: boolean;
}

const ICONS = {
  checkbox: { checked: SquareCheckIcon, unchecked: SquareIcon },
  radio: { checked: CircleCheckIcon, unchecked: CircleIcon },
};

export const ChoiceRow = ({ isChecked, ...props }: ChoiceRowProps) => {
  const palette = usePalette();
  const Icon = ICONS[props.role][isChecked ? "checked" : "unchecked"];
  const color = isChecked ? palette.accent : palette.muted;
  return (
    <ActionRow aria-checked={isChecked} trailing={<Icon size={22} color={color} />} {...props} />
  );
};
