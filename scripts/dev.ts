import { prepareEntryProject, runExpo } from './runExpo';

async function startDevServer(): Promise<void> {
  await prepareEntryProject('dev');
  runExpo(['start', 'dev', '--dev-client', '--scheme', 'inkveil', ...process.argv.slice(2)]);
}

void startDevServer();
