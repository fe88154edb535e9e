import { build } from 'esbuild';
import { copyPackageFiles, PROJECT_ROOT } from './paths';

async function bundleCodecWorker(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ['src/platform/codecWorker/codec.worker.ts'],
    outdir: outputDirectory,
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

export async function prepareImagingAssets(outputDirectory: string): Promise<void> {
  await Promise.all([
    bundleCodecWorker(outputDirectory),
    copyPackageFiles(['canvaskit-wasm/bin/full/canvaskit.wasm'], outputDirectory),
  ]);
}
