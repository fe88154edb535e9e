import { DRAFTS_SCHEMA } from './drafts';
import { FILES_SCHEMA } from './files';
import { LIBRARY_SCHEMA } from './library';
import { REDACTION_SCHEMA } from './redaction';
import { SCANS_SCHEMA } from './scans';
import { SETTINGS_SCHEMA } from './settings';
import { SHARING_SCHEMA } from './sharing';

export const INITIAL_SCHEMA = [
  FILES_SCHEMA,
  SCANS_SCHEMA,
  DRAFTS_SCHEMA,
  REDACTION_SCHEMA,
  SHARING_SCHEMA,
  LIBRARY_SCHEMA,
  SETTINGS_SCHEMA,
].join('\n');
