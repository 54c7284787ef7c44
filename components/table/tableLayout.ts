import { sumValues } from "../../utils/collections";

/** Of the four figure columns, in the header and in every row. */
export const TABLE_COLUMN_WIDTHS = [56, 44, 50, 60];

export const TABLE_FIGURES_WIDTH = sumValues(TABLE_COLUMN_WIDTHS);
