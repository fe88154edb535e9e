import { createFileTriggers } from './files';

export const REDACTION_SCHEMA = `
  CREATE TABLE page_recognitions (
    pageId TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
    faces TEXT NOT NULL,
    barcodes TEXT NOT NULL,
    hiddenWordsKey TEXT NOT NULL,
    crossChecked INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE recognition_attempts (
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE
  ) STRICT;
  CREATE TRIGGER pages_ocrStatus_update AFTER UPDATE OF ocrStatus ON pages
    BEGIN DELETE FROM recognition_attempts WHERE pageId = new.id; END;

  CREATE TABLE text_blocks (
    id TEXT PRIMARY KEY,
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    text TEXT NOT NULL,
    box TEXT NOT NULL,
    words TEXT NOT NULL,
    angle REAL NOT NULL,
    confidence REAL NOT NULL
  ) STRICT;
  CREATE INDEX text_blocks_pageId ON text_blocks (pageId, "index");

  CREATE TABLE detections (
    id TEXT PRIMARY KEY,
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    category TEXT NOT NULL,
    box TEXT NOT NULL,
    pageCorners TEXT NOT NULL,
    matchedText TEXT,
    hidden INTEGER NOT NULL,
    dismissed INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX detections_pageId ON detections (pageId);

  CREATE TABLE redacted_versions (
    id TEXT PRIMARY KEY,
    scanId TEXT NOT NULL UNIQUE REFERENCES scans (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    style TEXT NOT NULL CHECK (style IN ('solid', 'blur')),
    manualTexts TEXT NOT NULL DEFAULT '[]'
  ) STRICT;

  CREATE TABLE redacted_pages (
    pageId TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
    versionId TEXT REFERENCES redacted_versions (id) ON DELETE CASCADE,
    path TEXT NOT NULL,
    sourceSignature TEXT NOT NULL
  ) STRICT;
  CREATE INDEX redacted_pages_versionId ON redacted_pages (versionId);
  ${createFileTriggers('redacted_pages', ['path'])}

  CREATE TABLE hidden_words (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 60),
    caseSensitive INTEGER NOT NULL
  ) STRICT;
`;
