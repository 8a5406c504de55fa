import { getDocumentAsync, type DocumentPickerAsset, type DocumentPickerOptions } from 'expo-document-picker';

/** Resolves to null when the host cancels. */
export async function pickDocumentAsset(
  options?: Pick<DocumentPickerOptions, 'copyToCacheDirectory'>,
): Promise<DocumentPickerAsset | null> {
  // No type filter: mail and cloud apps often label a JSON file `application/octet-stream`.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false, ...options });
  return assets?.[0] ?? null;
}
