export const LIBRARY_SCHEMA = `
  CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE CHECK (length(name) BETWEEN 1 AND 40)
  ) STRICT;

  CREATE TABLE card_contacts (
    scanId TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    title TEXT NOT NULL,
    company TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    savedToContacts INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE receipts (
    scanId TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
    merchant TEXT NOT NULL,
    date TEXT NOT NULL,
    total TEXT NOT NULL
  ) STRICT;

  CREATE TABLE search_index (
    scanId TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
    foldedText TEXT NOT NULL
  ) STRICT;

  CREATE TABLE organize_usage (
    date TEXT PRIMARY KEY,
    count INTEGER NOT NULL
  ) STRICT;
`;
