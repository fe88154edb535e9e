import { createFileTriggers } from './files';

/** The columns of `PageImage`, which saved pages and draft pages share. */
export const PAGE_IMAGE_COLUMNS = `
  originalPath TEXT NOT NULL,
  processedPath TEXT NOT NULL,
  thumbnailPath TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  corners TEXT NOT NULL,
  shadowRemoved INTEGER NOT NULL,
  filter TEXT NOT NULL CHECK (filter IN ('color', 'grayscale', 'blackAndWhite')),
  orientationLocked INTEGER NOT NULL`;
export const PAGE_PATH_COLUMNS = ['originalPath', 'processedPath', 'thumbnailPath'];

export const SCANS_SCHEMA = `
  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    mode TEXT NOT NULL CHECK (mode IN ('document', 'card', 'id', 'receipt')),
    title TEXT NOT NULL,
    folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
    tags TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    pageCount INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX scans_createdAt ON scans (createdAt);
  CREATE INDEX scans_folderId ON scans (folderId);

  CREATE TABLE pages (
    id TEXT PRIMARY KEY,
    scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    side TEXT NOT NULL CHECK (side IN ('front', 'back', 'none')),
    ${PAGE_IMAGE_COLUMNS},
    ocrStatus TEXT NOT NULL CHECK (ocrStatus IN ('pending', 'done', 'failed')),
    ocrText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX pages_scanId ON pages (scanId, "index");
  CREATE INDEX pages_ocrStatus ON pages (ocrStatus, scanId);
  ${createFileTriggers('pages', PAGE_PATH_COLUMNS)}
`;
