import { useEffect } from "react";
import { AppText, Button, Card, EmptyState, FilesIcon, ScrollBody, layout } from "../../components";
import { translate } from "../../i18n";
import { openFiles } from "../../transfer/import/openFiles";
import { Screen } from "../common/Screen";
import { useFileReader } from "../transfer/useFileReader";
import { ImportPreviewScreen } from "./ImportPreviewScreen";

export const ImportScreen = () => {
  const { file, chooseFile, errorSheet } = useFileReader(openFiles, { multiple: true });
  const opened = file?.content;
  useEffect(() => () => opened?.dispose(), [opened]);
  if (opened) return <ImportPreviewScreen opened={opened} />;

  const renderFormats = (title: string, formats: string) => (
    <Card>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="detail" tone="secondary">
        {formats}
      </AppText>
    </Card>
  );
  return (
    <Screen
      kind="modal"
      title={translate("import.title")}
      footer={
        <Button variant="primary" label={translate("import.chooseFiles")} onPress={chooseFile} />
      }
    >
      <ScrollBody focusable contentContainerStyle={layout.stack}>
        <EmptyState icon={FilesIcon} message={translate("import.intro")} />
        {renderFormats(translate("settings.spreadsheets"), translate("import.spreadsheetFormats"))}
        {renderFormats(translate("import.otherApps"), translate("import.otherAppFormats"))}
      </ScrollBody>
      {errorSheet}
    </Screen>
  );
};
