import { CheckMark } from "../marks/CheckMark";
import { ActionRow, type ActionRowProps } from "./ActionRow";

interface ChoiceRowProps extends ActionRowProps {
  role: "checkbox" | "radio";
  isChecked: boolean;
}

export const ChoiceRow = ({ isChecked, ...props }: ChoiceRowProps) => (
  <ActionRow
    aria-checked={isChecked}
    trailing={<CheckMark kind={props.role} isChecked={isChecked} />}
    {...props}
  />
);
