import { useState } from "react";
import { View } from "react-native";
import { CardSegment, DisclosureRow, LinkRow, type ListRow, SPACING } from "../../components";
import { translate } from "../../i18n";
import { getSortedFieldItems } from "../../models/entities/catalogue";
import type { UnknownName } from "../../transfer/import/NameResolver";
import type { PlannedRow } from "../../transfer/import/planImport";
import { SearchPicker } from "../common/forms/SearchPicker";
import { CorrectionSheet } from "./CorrectionSheet";
import { DecisionSheet } from "./DecisionSheet";
import { type PreviewEntry, getRowTitle, listPreviewSections } from "./previewSections";
import type { ImportPreview } from "./useImportPreview";
import { useMapState } from "./useMapState";

const renderTarget = (
  target: PlannedRow | UnknownName,
  preview: ImportPreview,
  onClose: () => void,
) => {
  if ("source" in target) {
    const RowSheet = target.status === "rejected" ? CorrectionSheet : DecisionSheet;
    return (
      <RowSheet
        title={getRowTitle(target, preview)}
        row={target}
        preview={preview}
        onClose={onClose}
      />
    );
  }
  const items = getSortedFieldItems(preview.database, target.field).filter(
    (item) => !item.archived,
  );
  return (
    <SearchPicker
      label={target.item.name}
      options={[
        { value: undefined, title: translate("import.keepName") },
        ...items.map((item) => ({ value: item.id, title: item.name })),
      ]}
      selectedValue={target.targetId}
      onSelect={(id) => preview.mapName(target.key, id)}
      onClose={onClose}
    />
  );
};

/** The preview's folding sections as list rows, and the sheet that one of them has opened. */
export const usePreviewRows = (preview: ImportPreview) => {
  const [expandedSections, setSectionExpanded] = useMapState<string, boolean>();
  const [target, setTarget] = useState<PreviewEntry["target"]>();

  const rows = listPreviewSections(preview).flatMap(
    ({ key, title, hint, count, isOpenByDefault, getEntry }): ListRow[] => {
      const isExpanded = expandedSections.get(key) ?? isOpenByDefault;
      const renderHeading = () => (
        <View style={{ paddingTop: SPACING.section }}>
          <CardSegment isFirst isLast={!isExpanded}>
            <DisclosureRow
              title={title}
              subtitle={hint}
              isExpanded={isExpanded}
              onPress={() => setSectionExpanded(key, !isExpanded)}
            />
          </CardSegment>
        </View>
      );
      const renderEntry = (index: number) => {
        const { target: entryTarget, ...texts } = getEntry(index);
        return (
          <CardSegment isLast={index === count - 1}>
            <LinkRow {...texts} onPress={entryTarget && (() => setTarget(entryTarget))} />
          </CardSegment>
        );
      };
      return [
        { key, type: "section", render: renderHeading },
        ...Array.from({ length: isExpanded ? count : 0 }, (_, index) => ({
          key: `${key}:${index}`,
          type: "entry",
          render: () => renderEntry(index),
        })),
      ];
    },
  );
  return { rows, overlay: target && renderTarget(target, preview, () => setTarget(undefined)) };
};
