import { getDocumentAsync } from 'expo-document-picker';
import type { PickedPhoto } from './photoPicker';

/** In a browser, expo-image-picker decodes every file and rejects the whole batch for one bad file. */
export async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
  const { assets } = await getDocumentAsync({
    type: ['image/*', '.heic', '.heif'],
    multiple: maxCount > 1,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}
