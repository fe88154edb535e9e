export interface WatermarkTemplate {
  id: string;
  name: string;
  pattern: string;
  lastPurpose: string;
  opacity: number;
}

export const PLACEHOLDERS = ['purpose', 'recipient', 'date'] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

export const MIN_OPACITY = 0.1;
export const MAX_OPACITY = 0.6;

const PLACEHOLDER_PATTERN = new RegExp(`\\{(${PLACEHOLDERS.join('|')})\\}`, 'g');
const WHITESPACE_OR_CONTROL_PATTERN = /[\s\p{Cc}]+/gu;

export function hasPlaceholder(pattern: string, placeholder: Placeholder): boolean {
  return pattern.includes(`{${placeholder}}`);
}

/** Whether `pattern` has a `{name}` that `fillPattern` would leave unfilled. */
export function hasUnknownPlaceholder(pattern: string): boolean {
  return /\{\w+\}/.test(pattern.replace(PLACEHOLDER_PATTERN, ' '));
}

/** Substitutes in one pass, so a placeholder inside a value stays text. */
export function fillPattern(pattern: string, values: Record<Placeholder, string>): string {
  return pattern
    .replace(PLACEHOLDER_PATTERN, (_, placeholder: Placeholder) => values[placeholder])
    .replace(WHITESPACE_OR_CONTROL_PATTERN, ' ')
    .normalize('NFC')
    .trim();
}
