import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PUBLIC_DIRECTORY = path.join(PROJECT_ROOT, 'public');
export const ENGINES_DIRECTORY = path.join(PUBLIC_DIRECTORY, 'engines');

/** Copies files from node_modules into `outputDirectory`, under their base names. */
export async function copyPackageFiles(
  packageFilePaths: string[],
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const filePath of packageFilePaths) {
    await copyFile(
      path.join(PROJECT_ROOT, 'node_modules', filePath),
      path.join(outputDirectory, path.basename(filePath)),
    );
  }
}
