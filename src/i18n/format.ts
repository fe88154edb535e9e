import { getLocales } from 'expo-localization';

const { languageTag } = getLocales()[0];

// Constructing an Intl formatter is slow on Hermes, so each is built once.
const dateFormat = new Intl.DateTimeFormat(languageTag, { dateStyle: 'medium' });
const dateTimeFormat = new Intl.DateTimeFormat(languageTag, {
  dateStyle: 'medium',
  timeStyle: 'short',
});
const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });

export function formatDate(date: Date | string): string {
  return dateFormat.format(new Date(date));
}

export function formatDateTime(date: Date | string): string {
  return dateTimeFormat.format(new Date(date));
}

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatPercent(fraction: number): string {
  return percentFormat.format(fraction);
}

export function formatCount(count: number, singular: string, plural: string): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Uses decimal units, the stricter reading of an upload limit. */
export function formatFileSize(byteCount: number): string {
  return byteCount < 1e6
    ? `${formatNumber(Math.ceil(byteCount / 1e3))} KB`
    : `${formatNumber(byteCount / 1e6)} MB`;
}
