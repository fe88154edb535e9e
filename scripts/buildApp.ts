import { runExpo } from './runExpo';
import { prepareWebAssets } from './webAssets';

/** Exports the production entry point. */
export async function buildApp(platform: 'web' | 'all', outputDirectory: string): Promise<void> {
  await prepareWebAssets();
  runExpo(['export', '--platform', platform, '--output-dir', outputDirectory]);
}
