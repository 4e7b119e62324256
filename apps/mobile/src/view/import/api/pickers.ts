import { DOCUMENT_MEDIA_TYPES, MAX_DOCUMENT_PAGES } from '@kesedar/core/document';
import { compact } from 'es-toolkit';
import * as ImagePicker from 'expo-image-picker';
import { pickFile, sizeOfPhoto } from '~/shared/files';

export interface PickedFile {
  uri: string;
  name: string;
  size?: number;
  mimeType?: string;
  /** Only in a browser. */
  file?: File;
}

/** Sharp enough to read, and small enough for several pages to fit one upload. */
const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 0.6 };

const photosOf = ({ assets }: ImagePicker.ImagePickerResult) =>
  (assets ?? []).map((photo): PickedFile => ({
    uri: photo.uri,
    name: photo.fileName ?? 'photo.jpg',
    size: sizeOfPhoto(photo),
    mimeType: photo.mimeType,
    file: photo.file,
  }));

export const pickDocument = async (): Promise<PickedFile[]> =>
  compact([await pickFile(Object.values(DOCUMENT_MEDIA_TYPES))]);

export const pickPhotos = () =>
  ImagePicker.launchImageLibraryAsync({
    ...PHOTO_OPTIONS,
    // iOS compresses only JPEG, so it is asked for that in place of the gallery's HEIC.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_DOCUMENT_PAGES,
  }).then(photosOf);

/** Gives `undefined` when the camera may not be used. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? photosOf(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS)) : undefined;
}
