import { noop } from 'es-toolkit';
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { ImagePickerAsset } from 'expo-image-picker';

export const discardPicked = ({ uri }: { uri: string }) => URL.revokeObjectURL(uri);

/** A browser forgets them with the page. */
export const discardAllPicked = noop;

export const sizeOfPhoto = ({ fileSize }: ImagePickerAsset) => fileSize;

export const readPickedText = ({ file }: DocumentPickerAsset) => new Response(file).text();

export async function saveText(name: string, text: string, mimeType: string) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
