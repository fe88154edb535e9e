import type { CardLine } from './cardLines';

export interface CardContext {
  /** From top to bottom. */
  lines: CardLine[];
  /** Those of `lines` that can still be the name, title or company. */
  descriptiveLines: CardLine[];
  email: string;
  domainOwners: string[];
}
