import { Image, type ImageProps } from 'expo-image';
import { useFileUri } from '@/hooks/useFileUri';

interface StoredImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  path: string;
}

/** The disk cache is off, because a cached copy would outlive the deletion of its scan. */
export function StoredImage({ path, ...imageProps }: StoredImageProps) {
  const uri = useFileUri(path);
  return (
    <Image
      source={uri ? { uri } : null}
      cachePolicy="memory"
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
