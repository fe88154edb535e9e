import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { prepareWebAssets } from './webAssets';
import { ENGINES_DIRECTORY, PROJECT_ROOT } from './webAssets/paths';

/** Runs the Expo CLI without network access or telemetry. */
export function runExpo(args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Expo serves only a public directory inside the project, so each entry point needs a copy. */
export async function prepareEntryProject(projectDirectory: string): Promise<void> {
  await prepareWebAssets();
  await cp(ENGINES_DIRECTORY, path.join(PROJECT_ROOT, projectDirectory, 'public/engines'), {
    recursive: true,
  });
}
