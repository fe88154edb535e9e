import path from 'node:path';

/** Both fixtures were written by the web build, and hold the same fictional library. */
export const STORAGE_FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/storage-format-1');
export const BACKUP_FIXTURE_PATH = path.join(__dirname, '../fixtures/backup-format-1.inkveil');
export const BACKUP_FIXTURE_PASSPHRASE = 'format one café';
