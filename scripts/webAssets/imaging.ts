import { build } from 'esbuild';
import { copyEngineFile, ENGINES_DIRECTORY, PROJECT_ROOT } from './paths';

async function bundleCodecWorker(): Promise<void> {
  await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ['src/platform/codecWorker/codec.worker.ts'],
    outdir: ENGINES_DIRECTORY,
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
    // The HEIC decoder is a chunk of its own, loaded by the first HEIC file.
    splitting: true,
    chunkNames: 'codec.[name]',
    // libheif imports these only under Node.
    external: ['fs', 'path', 'crypto', 'node:*'],
  });
}

export async function prepareImagingAssets(): Promise<void> {
  await Promise.all([
    bundleCodecWorker(),
    copyEngineFile('canvaskit-wasm/bin/full/canvaskit.wasm'),
  ]);
}
