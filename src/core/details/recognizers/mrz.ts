import type { Recognizer } from '../types';

export const mrzRecognizer: Recognizer = {
  category: 'idNumber',
  findSpans: ({ mrzLines }) => mrzLines,
};
