import { build } from 'esbuild';
import { PROJECT_ROOT } from './paths';

export async function prepareExportAssets(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ['src/platform/sheetWorker/sheet.worker.ts'],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
  });
}
