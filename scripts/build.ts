import { buildApp } from './buildApp';

void buildApp('all', 'dist');
