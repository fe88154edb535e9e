import type { TextSpan } from '../../text/spans';
import { ADDRESS_CONTEXT_LABELS, ADDRESS_LABELS, EMAIL_LABELS } from '../vocabulary/contactLabels';
import { BIRTH_DATE_LABELS, OTHER_DATE_LABELS } from '../vocabulary/dateLabels';
import { HOLDER_FIELD_LABELS, IDENTITY_TITLES } from '../vocabulary/identityLabels';
import {
  ACCOUNT_LABELS,
  ID_NUMBER_LABELS,
  PHONE_LABELS,
  REFERENCE_LABELS,
} from '../vocabulary/numberLabels';

/** A term in upper case matches only upper-case text: "SIN" is a label and "sin" is not. */
export const LABEL_VOCABULARIES = {
  birthDate: BIRTH_DATE_LABELS,
  idNumber: ID_NUMBER_LABELS,
  account: ACCOUNT_LABELS,
  phone: PHONE_LABELS,
  email: EMAIL_LABELS,
  address: ADDRESS_LABELS,
  addressContext: ADDRESS_CONTEXT_LABELS,
  identityTitle: IDENTITY_TITLES,
  holderField: HOLDER_FIELD_LABELS,
  otherDate: OTHER_DATE_LABELS,
  reference: REFERENCE_LABELS,
};

export type LabelKind = keyof typeof LABEL_VOCABULARIES;

export interface Label extends TextSpan {
  kind: LabelKind;
}

/** The kinds that compete to explain a date. */
export const DATE_LABEL_KINDS: readonly LabelKind[] = ['birthDate', 'otherDate'];

/** The kinds that compete to explain a number. */
export const NUMBER_LABEL_KINDS: readonly LabelKind[] = [
  'idNumber',
  'identityTitle',
  'account',
  'phone',
  'address',
  'addressContext',
  'reference',
];
