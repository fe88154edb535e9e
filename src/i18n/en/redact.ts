export const redact = {
  hiddenWords: {
    required: 'Enter a word or phrase.',
    needsLetter: 'Include at least one letter or digit.',
    duplicate: 'This is already one of your always-hidden words.',
  },
};
