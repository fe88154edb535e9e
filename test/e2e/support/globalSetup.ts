import path from 'node:path';
import { buildApp } from '../../../scripts/buildApp';
import { prepareEntryProject, runExpo } from '../../../scripts/runExpo';
import { startStaticServer } from '../../../scripts/staticServer';
import { PROJECT_ROOT } from '../../../scripts/webAssets/paths';

export const PRODUCTION_BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'test/out/dist');

/** Builds and serves the production and test entry points, unless APP_URL names a running app. */
export default async function startAppServers() {
  if (process.env.APP_URL) return;

  await buildApp('web', PRODUCTION_BUILD_DIRECTORY);
  await prepareEntryProject('test/app');
  runExpo(['export', 'test/app', '--platform', 'web']);

  const productionServer = await startStaticServer(PRODUCTION_BUILD_DIRECTORY);
  const standInServer = await startStaticServer(path.join(PROJECT_ROOT, 'test/app/dist'));
  process.env.APP_URL = productionServer.url;
  process.env.STAND_IN_APP_URL = standInServer.url;
  return () => {
    productionServer.close();
    standInServer.close();
  };
}
