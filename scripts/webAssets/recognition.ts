import { copyEngineFile } from './paths';

export async function prepareRecognitionAssets(): Promise<void> {
  await copyEngineFile('zxing-wasm/dist/reader/zxing_reader.wasm');
}
