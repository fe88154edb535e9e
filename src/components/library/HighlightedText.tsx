import type { ComponentProps } from 'react';
import { Text } from 'react-native';
import { AppText } from '@/components/ui';
import { splitAtMatches } from '@/core/search';
import { fontFamilies, usePalette } from '@/theme';

interface HighlightedTextProps extends ComponentProps<typeof AppText> {
  text: string;
  terms: readonly string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps) {
  const palette = usePalette();
  const matchStyle = {
    fontFamily: fontFamilies.semiBold,
    color: palette.warningText,
    backgroundColor: palette.warningTint,
  };
  return (
    <AppText {...textProps}>
      {splitAtMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={matchStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
