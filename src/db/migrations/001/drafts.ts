import { createFileTriggers } from './files';
import { PAGE_IMAGE_COLUMNS, PAGE_PATH_COLUMNS } from './scans';

export const DRAFTS_SCHEMA = `
  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    mode TEXT NOT NULL,
    scanId TEXT UNIQUE REFERENCES scans (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    hasChanges INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE draft_pages (
    id TEXT PRIMARY KEY,
    draftId TEXT NOT NULL REFERENCES drafts (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    ${PAGE_IMAGE_COLUMNS},
    qualityIssues TEXT NOT NULL,
    hasChanges INTEGER NOT NULL
  ) STRICT;
  ${createFileTriggers('draft_pages', PAGE_PATH_COLUMNS)}

  CREATE TABLE draft_photos (
    pageId TEXT PRIMARY KEY,
    draftId TEXT NOT NULL REFERENCES drafts (id) ON DELETE CASCADE,
    path TEXT NOT NULL,
    name TEXT NOT NULL,
    replacedPageId TEXT
  ) STRICT;
  ${createFileTriggers('draft_photos', ['path'])}
`;
