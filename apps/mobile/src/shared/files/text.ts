import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Reads the picker's copy of a file, then removes that copy. */
export async function readPickedText({ uri }: DocumentPickerAsset) {
  const copy = new File(uri);
  return copy.text().finally(() => copy.delete());
}

/** Hands a text file to the share sheet, from where it can be saved or sent. */
export async function saveText(name: string, text: string, mimeType: string) {
  // The receiving app may read after the sheet closes, so a file is cleared by the next one.
  const outgoing = new Directory(Paths.cache, 'outgoing');
  if (outgoing.exists) outgoing.delete();
  outgoing.create();
  const file = new File(outgoing, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
