import { useState } from "react";
import { DisclosureRow, RowGroup } from "../../components";
import { joinDetails, joinList, translate } from "../../i18n";
import { listUnusedHeadings } from "../../transfer/tables/detectColumns";
import { type ColumnMapping, TABLE_FIELDS } from "../../transfer/tables/headings";
import type { SheetReading } from "../../transfer/tables/readSheet";
import { getSheetTitle } from "../../transfer/tables/table";
import { createExcerpt } from "../../utils/text";
import { ColumnField } from "./ColumnField";

interface ColumnsCardProps {
  reading: SheetReading;
  namesSheet: boolean;
  onChange: (columns: ColumnMapping) => void;
}

const MAX_NAMED_COLUMNS = 12;

const describeUnusedColumns = (headings: string[]) => {
  if (headings.length === 0) return translate("import.allColumnsUsed");
  const count = headings.length - MAX_NAMED_COLUMNS;
  const names = joinList([
    ...headings.slice(0, MAX_NAMED_COLUMNS).map(createExcerpt),
    count > 0 && translate("common.andMore", { count }),
  ]);
  return translate("import.unusedColumns", { names });
};

export const ColumnsCard = ({
  reading: { sheet, table, columns, missingField },
  namesSheet,
  onChange,
}: ColumnsCardProps) => {
  const [isExpanded, setIsExpanded] = useState(missingField !== undefined);
  const hasHeader = table.headings.some(Boolean);
  return (
    <RowGroup>
      <DisclosureRow
        title={joinDetails([translate("import.columns"), namesSheet && getSheetTitle(sheet)])}
        subtitle={hasHeader ? describeUnusedColumns(listUnusedHeadings(table, columns)) : undefined}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        TABLE_FIELDS.map((field) => (
          <ColumnField
            key={field}
            table={table}
            field={field}
            column={columns[field]}
            onChange={(column) => onChange({ ...columns, [field]: column })}
          />
        ))}
    </RowGroup>
  );
};
