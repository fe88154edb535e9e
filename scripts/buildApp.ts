import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { CONTENT_SECURITY_POLICY } from '../web/contentSecurityPolicy';
import { runExpo } from './runExpo';
import { prepareWebAssets } from './webAssets';
import { PROJECT_ROOT } from './webAssets/paths';

async function writeContentSecurityPolicy(outputDirectory: string): Promise<void> {
  const indexPath = path.join(outputDirectory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('%CONTENT_SECURITY_POLICY%', CONTENT_SECURITY_POLICY));
}

async function buildServiceWorker(outputDirectory: string): Promise<void> {
  const { manifestEntries } = await getManifest({
    globDirectory: outputDirectory,
    // Phone assets have no extension.
    globPatterns: ['**/*.*'],
    globIgnores: ['_expo/static/js/{ios,android}/**', 'metadata.json'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ['web/serviceWorker.ts', 'web/registerServiceWorker.ts'],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    define: { PRECACHE_ENTRIES: JSON.stringify(manifestEntries) },
  });
}

/** Exports the production entry point into the absolute path `outputDirectory`. */
export async function buildApp(platform: 'web' | 'all', outputDirectory: string): Promise<void> {
  await prepareWebAssets();
  runExpo(['export', '--platform', platform, '--output-dir', outputDirectory]);
  await writeContentSecurityPolicy(outputDirectory);
  await buildServiceWorker(outputDirectory);
}
