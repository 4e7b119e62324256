import { getDocumentAsync } from 'expo-document-picker';

/** The file the user chose, or `undefined` when they chose none. */
export const pickFile = async (type: string | string[] = '*/*') =>
  (await getDocumentAsync({ type, base64: false })).assets?.[0];
