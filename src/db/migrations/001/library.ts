export const LIBRARY_SCHEMA = `
  CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE CHECK (length(name) BETWEEN 1 AND 40)
  ) STRICT;

  CREATE TABLE card_contacts (
    scanId TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
    name TEXT NOT NULL DEFAULT '',
    title TEXT NOT NULL DEFAULT '',
    company TEXT NOT NULL DEFAULT '',
    phone TEXT NOT NULL DEFAULT '',
    email TEXT NOT NULL DEFAULT '',
    savedToContacts INTEGER NOT NULL DEFAULT 0,
    userEdits TEXT NOT NULL DEFAULT '{}'
  ) STRICT;

  CREATE TABLE receipts (
    scanId TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
    merchant TEXT NOT NULL DEFAULT '',
    date TEXT NOT NULL DEFAULT '',
    total TEXT NOT NULL DEFAULT '',
    userEdits TEXT NOT NULL DEFAULT '{}'
  ) STRICT;

  CREATE TABLE search_index (
    scanId TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
    foldedTitle TEXT NOT NULL,
    foldedText TEXT NOT NULL
  ) STRICT;

  CREATE TABLE organize_usage (
    date TEXT PRIMARY KEY,
    count INTEGER NOT NULL
  ) STRICT;
`;
