import { prepareExportAssets } from './export';
import { prepareImagingAssets } from './imaging';
import { ENGINES_DIRECTORY } from './paths';
import { prepareRecognitionAssets } from './recognition';

/** Writes the wasm files, models and workers that the web build serves under `/engines`. */
export async function prepareWebAssets(outputDirectory = ENGINES_DIRECTORY): Promise<void> {
  await Promise.all([
    prepareExportAssets(outputDirectory),
    prepareImagingAssets(outputDirectory),
    prepareRecognitionAssets(outputDirectory),
  ]);
}
