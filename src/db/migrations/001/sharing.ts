export const SHARING_SCHEMA = `
  CREATE TABLE watermark_templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    pattern TEXT NOT NULL CHECK (instr(pattern, '{purpose}') > 0),
    lastPurpose TEXT NOT NULL,
    opacity REAL NOT NULL CHECK (opacity BETWEEN 0.1 AND 0.6)
  ) STRICT;

  CREATE TABLE shares (
    id TEXT PRIMARY KEY,
    scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
    sharedAt TEXT NOT NULL,
    version TEXT NOT NULL CHECK (version IN ('original', 'redacted')),
    method TEXT NOT NULL DEFAULT 'pdf' CHECK (method IN ('pdf', 'jpeg', 'print')),
    purpose TEXT NOT NULL,
    recipient TEXT NOT NULL,
    reference TEXT NOT NULL
  ) STRICT;
  CREATE INDEX shares_scanId ON shares (scanId);
`;
