import { recognitionEngines } from '@modules/recognition';
import { start } from '@/start';

start({ recognitionEngines });
