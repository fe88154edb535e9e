import { start } from '@/start';
import { recognitionEngines } from '@modules/recognition';

start({ recognitionEngines });
