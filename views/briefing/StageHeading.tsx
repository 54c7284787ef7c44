import { View } from "react-native";
import {
  ActionRow,
  AppText,
  Card,
  GeneratedBlot,
  NotebookPenIcon,
  RowGroup,
  SPACING,
  layout,
} from "../../components";
import { translate } from "../../i18n";
import type { CatalogueItem } from "../../models/entities/entities";
import type { WinRecord } from "../../stats/winRecord";
import { formatFullRecord } from "../common/figures";

interface StageHeadingProps {
  stage: CatalogueItem;
  record: WinRecord;
  note: string;
  onEditNote: () => void;
}

export const StageHeading = ({ stage, record, note, onEditNote }: StageHeadingProps) => (
  <RowGroup>
    <Card style={[layout.row, { gap: SPACING.row }]}>
      <GeneratedBlot id={stage.id} size={48} />
      <View style={layout.fill}>
        <AppText role="heading" variant="heading">
          {stage.name}
        </AppText>
        <AppText variant="detail" tone="secondary">
          {formatFullRecord(record)}
        </AppText>
      </View>
    </Card>
    <ActionRow
      icon={NotebookPenIcon}
      title={note || translate("briefing.addNotes")}
      subtitle={note ? undefined : translate("briefing.notesHint")}
      tone={note ? undefined : "accent"}
      onPress={onEditNote}
    />
  </RowGroup>
);
