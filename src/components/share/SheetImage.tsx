import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { createJpegDataUri, type RenderedSheet } from '@/core/export';

interface SheetImageProps extends Pick<ImageProps, 'style'> {
  sheet: RenderedSheet;
  label: string;
}

/** Shows the very bytes that go into the file. They are never cached. */
export function SheetImage({ sheet: { jpegBytes }, label, style }: SheetImageProps) {
  const source = useMemo(() => ({ uri: createJpegDataUri(jpegBytes) }), [jpegBytes]);
  return (
    <Image
      source={source}
      cachePolicy="none"
      contentFit="contain"
      accessible
      accessibilityLabel={label}
      style={style}
    />
  );
}
