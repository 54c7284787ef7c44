import { Button, EmptyState, FileSpreadsheetIcon, ScrollBody } from "../../components";
import { translate } from "../../i18n";
import { openCsv } from "../../transfer/csv/openCsv";
import { Screen } from "../common/Screen";
import { useFileReader } from "../transfer/useFileReader";
import { CsvPreviewScreen } from "./CsvPreviewScreen";

export const CsvImportScreen = () => {
  const { file, chooseFile, errorSheet } = useFileReader(openCsv);
  if (file) return <CsvPreviewScreen fileName={file.name} source={file.content} />;

  return (
    <Screen
      kind="modal"
      title={translate("csv.title")}
      footer={<Button variant="primary" label={translate("csv.chooseFile")} onPress={chooseFile} />}
    >
      <ScrollBody>
        <EmptyState icon={FileSpreadsheetIcon} message={translate("csv.intro")} />
      </ScrollBody>
      {errorSheet}
    </Screen>
  );
};
