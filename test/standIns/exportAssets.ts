import { readFile } from 'node:fs/promises';
import path from 'node:path';

const FONT_PATH = path.join(__dirname, '../../assets/fonts/Inter-SemiBold.ttf');

/** Does the job of expo-asset under Node, whose fetch reads data: URIs but not file: URIs. */
export async function getExportFontUri(): Promise<string> {
  return `data:font/ttf;base64,${await readFile(FONT_PATH, 'base64')}`;
}
