import type { Vocabulary } from '../../text/vocabulary';

/** Words that end an address inside a sentence. */
export const STOP_WORDS: Vocabulary = {
  en: `a, an, and, or, but, if, so, as, at, on, in, to, for, from, by, with, without, into, about,
    after, before, since, until, during, between, near, per, than, then, when, where, while, which,
    who, what, why, how, because, the, this, that, these, those, there, here, i, i'm, i've, i'd, i'll, we're, we've, you're, they're, he's, she's, that's, what's, me, my, we,
    our, you, your, he, his, him, she, her, it, its, it's, they, their, them, is, are, was, were,
    be, been, has, have, had, will, would, can, could, should, must, did, does, not, now, last,
    next, today, tomorrow, yesterday, tonight, any, all, each, every, only, also, just, again, instead,
    above, below`,
  de: 'und, oder, ist, sind, wir, sie, ihr, ihre, für, mit, sehr, vom',
  fr: 'et, est, nous, vous, votre, pour, avec, depuis',
  es: 'es, para, con, por, desde',
};

/** Words that introduce a place. */
export const PLACE_PREPOSITIONS: Vocabulary = {
  en: `at, on, onto, to, in, into, from, near, along, opposite, outside, behind, beside, towards,
    side of, front of, back of, end of`,
  other: 'in der, an der, nach, au, en, em, na, op, aan de, naar, på, ved, przy',
};

/** Words that end an address even on a line of their own. */
export const SALUTATIONS: Vocabulary = {
  en: 'dear, hello, hi, please, thanks, thank, regards, sincerely, yours',
};

/** What stands before the name at the head of a postal address. */
export const ADDRESSEE_PREFIXES: Vocabulary = {
  honorifics: `mr, mrs, ms, miss, mx, herr, herrn, frau, mme, mlle, madame, monsieur, sr, sra, dhr,
    mevr, sayın, familie, shri, smt`,
  headings: 'to, attn, bill to, billed to, ship to, sold to, deliver to, invoice to, service to',
};

/** Words that take a number without naming a street: "Chapter 12", "March 2021". */
export const NUMBERED_NOUNS: Vocabulary = {
  text: `page, chapter, article, section, clause, paragraph, schedule, annex, appendix, table,
    figure, form, line, step, part, volume, act, rule, question, number, code, seite, type, category, psalm, verse, lesson, note, regulation,
    pages, articles, sections, clauses, paragraphs`,
  time: `am, pm, day, days, week, weeks, month, months, year, years, hours, minutes, monday,
    tuesday, wednesday, thursday, friday, saturday, sunday`,
  other: `platform, flight, channel, track, season, episode, round, grade, size, counter, register,
    store, pump, plan, tier, stage, band, series, formula, seat, gate, option, windows, office, android, ios, iphone`,
};

/** Written before or after an amount. */
export const CURRENCY_CODES: Vocabulary = {
  iso: 'usd, eur, gbp, chf, cad, aud, nzd, jpy, cny, inr, sek, nok, dkk, pln, czk, huf, brl, mxn',
};

/** Written after an amount. */
export const UNIT_NAMES: Vocabulary = {
  currencies: 'euro, euros, dollar, dollars, pounds, kr, zł, kč, tl',
  measures: 'kwh, kg, km, miles',
};
