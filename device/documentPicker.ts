import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";

/** Opens the system's file picker. Resolves to null if the user cancels. */
export const pickDocument = async (): Promise<DocumentPickerAsset | null> => {
  // Android reports JSON and CSV under several MIME types, so a narrower type would hide files.
  const result = await getDocumentAsync({ type: "*/*", base64: false });
  return result.canceled ? null : result.assets[0];
};
