import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

/** Removes the copy that a picker left in the app's cache. */
export function discardPicked({ uri }: { uri: string }) {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}

/** Removes the copies left by an app that was closed before it could do so itself. */
export function discardAllPicked() {
  for (const picker of ['DocumentPicker', 'ImagePicker']) {
    const copies = new Directory(Paths.cache, picker);
    if (copies.exists) copies.delete();
  }
}

/** Of the compressed copy that will be sent. Android's picker reports the original's. */
export const sizeOfPhoto = ({ uri }: ImagePickerAsset) => new File(uri).size;

export const readPickedText = (picked: DocumentPickerAsset) =>
  new File(picked.uri).text().finally(() => discardPicked(picked));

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
