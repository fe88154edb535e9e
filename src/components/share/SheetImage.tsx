import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { createJpegDataUri, type RenderedSheet } from '@/core/export';

interface SheetImageProps {
  sheet: RenderedSheet;
  label: string;
}

/** Fills its parent with the very bytes that go into the file. They are never cached. */
export function SheetImage({ sheet: { jpegBytes }, label }: SheetImageProps) {
  const source = useMemo(() => ({ uri: createJpegDataUri(jpegBytes) }), [jpegBytes]);
  return (
    <Image
      source={source}
      cachePolicy="none"
      contentFit="fill"
      allowDownscaling={false}
      accessible
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
