export { CsvImportScreen as default } from "../views/csvImport/CsvImportScreen";
