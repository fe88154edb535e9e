const LOOKALIKES: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  l: 'i',
  '|': 'i',
  '2': 'z',
  '5': 's',
  '8': 'b',
};
const LOOKALIKE_PATTERN = new RegExp(`[${Object.keys(LOOKALIKES).join('')}]`, 'g');

/** Maps the characters that recognition confuses to one of each group. Keeps the length. */
export function mergeLookalikes(foldedText: string): string {
  return foldedText.replace(LOOKALIKE_PATTERN, (character) => LOOKALIKES[character]);
}
