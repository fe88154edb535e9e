import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

export interface PickedPhoto {
  /** A temporary file, which the caller removes. */
  uri: string;
  name?: string;
}

/** The Android photo picker throws when it is asked for more. */
const ANDROID_MAX_SELECTION = 100;

/** Opens the system photo picker, which needs no permission. Cancelling gives an empty list. */
export async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit:
      Platform.OS === 'android' ? Math.min(maxCount, ANDROID_MAX_SELECTION) : maxCount,
    orderedSelection: true,
    // With these two options the picker copies each file instead of decoding it.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? undefined }));
}
