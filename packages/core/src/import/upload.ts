import { sumBy } from 'es-toolkit';
import {
  DOCUMENT_MEDIA_TYPES,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_PAGES,
  type DocumentRefusal,
} from '../document';

interface PickedFile {
  name: string;
  size?: number;
  mimeType?: string;
}

/** Pickers give a media type or an extension, and not always both. */
export const mediaTypeOf = ({ name, mimeType }: PickedFile) =>
  Object.entries(DOCUMENT_MEDIA_TYPES).find(
    ([extension, type]) => type === mimeType || name.toLowerCase().endsWith(`.${extension}`)
  )?.[1];

/** Why the server would refuse these files, where that is plain before sending them. */
export function refusalBeforeUpload(files: readonly PickedFile[]): DocumentRefusal | undefined {
  if (!files.every(mediaTypeOf)) return 'wrong_type';
  if (files.length > MAX_DOCUMENT_PAGES) return 'too_many_pages';
  return sumBy(files, ({ size = 0 }) => size) > MAX_DOCUMENT_BYTES ? 'too_large' : undefined;
}
