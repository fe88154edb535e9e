const LOOKALIKES: Record<string, string> = {
  rn: 'm',
  vv: 'w',
  '0': 'o',
  '1': 'i',
  l: 'i',
  '|': 'i',
  '2': 'z',
  '5': 's',
  '8': 'b',
  c: 'e',
};
const LOOKALIKE_PATTERN = /rn|vv|[01l|258c]/g;

/** Maps the characters of `foldedText` that recognition confuses to one of each group. */
export function mergeLookalikes(foldedText: string): string {
  return foldedText.replace(LOOKALIKE_PATTERN, (characters) => LOOKALIKES[characters]);
}
