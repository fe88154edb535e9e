export const settings = {
  sections: {
    protection: 'Protection',
    backup: 'Backup',
    general: 'General',
    danger: 'Danger zone',
  },
  version: (version: string) => `Inkveil ${version}`,
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  watermarks: { title: 'Watermark templates', help: 'The sentences stamped on your copies' },
  hiddenWords: {
    title: 'Always-hidden words',
    help: 'Covered on every scan, old and new',
    emptyTitle: 'No words yet',
    explanation:
      'Add your name, your employer or any phrase. It is covered on every scan, including those you already have.',
    add: 'Add word',
    edit: 'Edit word',
    field: 'Word or phrase',
    caseSensitive: 'Match capitals',
    caseSensitiveHelp: 'Only with these exact capitals',
    deleteWord: (word: string) => `Delete ${word}`,
    deleteTitle: (word: string) => `Stop hiding “${word}”?`,
    deleteMessage: 'It will no longer be covered automatically.',
  },
  privacy: {
    title: 'Privacy',
    topics: {
      device: {
        title: 'Your scans stay here',
        description:
          'Pages and their text are kept in Inkveil’s private storage on this device. There is no account and nothing is uploaded.',
      },
      recognition: {
        title: 'Read on this device',
        description:
          'Text, faces and barcodes are found by models that come with the app. It all works with no connection.',
      },
      redaction: {
        title: 'Hidden means gone',
        description:
          'A redacted copy is a new picture with nothing under its boxes, and carries no hidden text, location or camera details. Detection can miss something, so look at the preview before you share.',
      },
      network: {
        title: 'No tracking',
        description:
          'Inkveil has no analytics. Only subscriptions and ads, where they are offered, use the network, and they never receive your scans.',
      },
      backup: {
        title: 'This is the only copy',
        description:
          'Scans are kept out of your device’s cloud backups. Deleting the app or its data deletes them, so make an encrypted backup from Settings.',
      },
    },
  },
  licenses: { title: 'Licences', models: 'Models, engines and fonts', libraries: 'Libraries' },
  deleteAll: {
    title: 'Delete all data',
    help: 'Every scan, folder, word and template',
    confirmation: {
      title: 'Delete all data?',
      message:
        'Every scan, folder, hidden word, template and setting is erased from this device. This cannot be undone. Your subscription is kept.',
      confirmLabel: 'Delete all',
    },
    deleted: 'All data has been deleted.',
  },
};
