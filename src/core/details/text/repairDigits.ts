// A letter inside or at the edge of a number, with no other letter beside it: "l2.O8.1964".
const MISREAD_DIGIT =
  /(?<![A-Za-z\u00c0-\u024f])[lO](?=[./-]?\d)|(?<=\d[./-]?)[lO](?![A-Za-z])|(?<=\d)o(?=\d)/g;

/** Restores the ones and zeros that recognition read as letters. Keeps the length of `text`. */
export function repairDigits(text: string): string {
  return text.replace(MISREAD_DIGIT, (letter) => (letter === 'l' ? '1' : '0'));
}
