import type { DetectionCategory } from '@/core/model';

const sharedColors = {
  transparent: 'transparent',
  brand: '#3E51FB',
  onBrand: '#FFFFFF',
  /** Buttons and fields on the header band. */
  brandOverlay: 'rgba(255, 255, 255, 0.2)',
  danger: '#EF4444',
  /** `danger`, darkened so that `onBrand` text on it meets WCAG AA. */
  dangerButton: '#DC2626',
  success: '#10B981',
  successBadge: '#047857',
  warning: '#F59E0B',
  plusBadge: '#FF8A1F',
  onPlusBadge: '#0F172A',
  backdrop: 'rgba(2, 6, 16, 0.62)',
  shadow: 'rgba(15, 23, 42, 0.07)',
  /** The black area behind pages and the camera, and what is drawn on it. */
  viewer: '#000000',
  onViewer: '#FFFFFF',
  viewerScrim: 'rgba(0, 0, 0, 0.65)',
  paper: '#FFFFFF',
};

/** A `…Text` colour meets WCAG AA on `screen`, `card`, `row` and its own `…Tint`. */
export const lightPalette = {
  ...sharedColors,
  screen: '#F8F9FA',
  card: '#FFFFFF',
  row: '#E8F4F8',
  control: '#EEF1F6',
  text: '#0F172A',
  secondaryText: '#58677D',
  border: '#E2E8F0',
  inputBorder: '#8492A6',
  brandText: '#3444E0',
  brandTint: '#E9EBFF',
  dangerText: '#B91C1C',
  dangerTint: '#FDE8E8',
  successText: '#046C4E',
  successTint: '#DCF6EC',
  warningText: '#92400E',
  warningTint: '#FEF1D7',
};

export type Palette = typeof lightPalette;
export type PaletteColor = keyof Palette;
export type Tone = 'brand' | 'danger' | 'success' | 'warning';

export const darkPalette: Palette = {
  ...sharedColors,
  screen: '#0F172A',
  card: '#1E293B',
  row: '#1E293B',
  control: '#27344A',
  text: '#F1F5F9',
  secondaryText: '#94A3B8',
  border: '#334155',
  inputBorder: '#6B7B93',
  brandText: '#9CA7FF',
  brandTint: '#252F66',
  dangerText: '#FCA5A5',
  dangerTint: '#47232F',
  successText: '#5EE0B0',
  successTint: '#123B3A',
  warningText: '#FBC55C',
  warningTint: '#3D3122',
};

export const categoryColors: Record<DetectionCategory, string> = {
  face: '#DB2777',
  idNumber: '#DC2626',
  birthDate: '#F59E0B',
  address: '#059669',
  phone: '#0284C7',
  email: '#7C3AED',
  account: '#854D0E',
  barcode: '#65A30D',
  customWord: '#3E51FB',
  manual: '#64748B',
};
