const DIGIT_SEPARATOR_PATTERN = /(\d)[:./](?=\d)/g;
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}()_+-]+/gu;
const EDGE_PUNCTUATION_PATTERN = /^[ _+-]+|[ _+(-]+$/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;
/** At four bytes a character, a name and its suffix stay within the limit of 255 bytes. */
const MAX_NAME_LENGTH = 60;

function cleanNamePart(text: string): string {
  return text
    .replace(DIGIT_SEPARATOR_PATTERN, '$1-')
    .replace(UNSAFE_CHARACTERS_PATTERN, ' ')
    .replace(EDGE_PUNCTUATION_PATTERN, '');
}

/** Returns "title - purpose" without an extension, safe on every file system and in a URI. */
export function buildFileName(parts: {
  title: string;
  fallbackTitle: string;
  purpose: string;
}): string {
  const title = cleanNamePart(parts.title);
  const isTitleUsable = /[\p{L}\p{N}]/u.test(title) && !WINDOWS_DEVICE_NAME_PATTERN.test(title);
  const name = [isTitleUsable ? title : parts.fallbackTitle, cleanNamePart(parts.purpose)]
    .join(' - ')
    .normalize('NFC');
  return cleanNamePart([...name].slice(0, MAX_NAME_LENGTH).join(''));
}

/** Pads the number with zeros, so that the files sort in page order. */
export function buildPageFileName(name: string, pageIndex: number, pageCount: number): string {
  if (pageCount === 1) return `${name}.jpg`;
  return `${name} ${String(pageIndex + 1).padStart(String(pageCount).length, '0')}.jpg`;
}
