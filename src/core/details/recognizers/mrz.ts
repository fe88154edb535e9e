import { findMrzLines } from '../mrz/findMrzLines';
import type { Recognizer } from '../types';

export const mrzRecognizer: Recognizer = {
  category: 'idNumber',
  findSpans: ({ text }) => findMrzLines(text),
};
