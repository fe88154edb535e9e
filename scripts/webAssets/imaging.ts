import { copyEngineFile } from './paths';

export async function prepareImagingAssets(): Promise<void> {
  await copyEngineFile('canvaskit-wasm/bin/full/canvaskit.wasm');
}
