import { formatNumber } from '../format';
import { common } from './common';

export const backup = {
  create: {
    title: 'Back up',
    help: 'One encrypted file, kept where you like',
    explanation:
      'Your scans, folders, hidden words and templates go into one file. Only this passphrase opens it, and nobody can recover it for you.',
    submit: 'Create backup',
    running: 'Backing up',
    finished: 'Backup created. Keep the file and its passphrase somewhere safe.',
  },
  restore: {
    title: 'Restore a backup',
    help: 'Adds what is missing and keeps what you have',
    submit: 'Restore',
    running: 'Restoring',
    finished: (addedCount: number, existingCount: number) =>
      `Restored ${common.scanCount(addedCount)}.${existingCount > 0 ? ` ${formatNumber(existingCount)} already on this device.` : ''}`,
  },
  fileName: (timestamp: string) => `Inkveil backup ${timestamp}.inkveil`,
  passphrase: 'Passphrase',
  confirmPassphrase: 'Repeat passphrase',
  errors: {
    passphraseRequired: 'Enter the passphrase of this backup.',
    passphraseTooShort: (length: number) =>
      `Use at least ${formatNumber(length)} characters. A few unrelated words work well.`,
    passphraseMismatch: 'The two passphrases are not the same.',
    wrongPassphrase: 'Wrong passphrase, or the start of the file is damaged. Nothing was changed.',
    notBackup: 'This file is not an Inkveil backup.',
    truncated: 'This backup is incomplete: the file is cut off. Nothing was changed.',
    altered: 'This backup is damaged or has been altered. Nothing was changed.',
    newerFormat:
      'This backup was made by a newer version of Inkveil. Update the app to restore it.',
  },
};
