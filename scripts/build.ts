import path from 'node:path';
import { buildApp } from './buildApp';
import { PROJECT_ROOT } from './webAssets/paths';

void buildApp('all', path.join(PROJECT_ROOT, 'dist'));
