import type { ReceiptFields } from '@/core/model';

export const receipt = {
  section: 'Receipt',
  fields: {
    merchant: 'Merchant',
    date: 'Date',
    total: 'Total',
  } satisfies Record<keyof ReceiptFields, string>,
  emptyValue: 'Add',
  editField: (label: string) => `Edit ${label.toLowerCase()}`,
};
