import { prepareExportAssets } from './export';
import { prepareImagingAssets } from './imaging';
import { prepareRecognitionAssets } from './recognition';

/** Fills public/engines with the wasm files, models and workers that the web build serves. */
export async function prepareWebAssets(): Promise<void> {
  await Promise.all([prepareExportAssets(), prepareImagingAssets(), prepareRecognitionAssets()]);
}
