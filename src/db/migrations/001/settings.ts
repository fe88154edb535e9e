export const SETTINGS_SCHEMA = `
  CREATE TABLE settings (
    lockEnabled INTEGER NOT NULL DEFAULT 0,
    lockGraceSeconds INTEGER NOT NULL DEFAULT 30
  ) STRICT;
  INSERT INTO settings DEFAULT VALUES;

  CREATE TABLE entitlement (
    installId TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('free', 'trial', 'active', 'expired')),
    plan TEXT CHECK (plan IN ('monthly', 'yearly')),
    expiresAt TEXT,
    lastCheckedAt TEXT NOT NULL
  ) STRICT;
  INSERT INTO entitlement (installId, status, lastCheckedAt)
    VALUES (lower(hex(randomblob(16))), 'free', strftime('%Y-%m-%dT%H:%M:%fZ'));
`;
