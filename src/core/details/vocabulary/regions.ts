import type { Vocabulary } from '../../text/vocabulary';

/** Short and native names, besides the English ISO 3166 names that the `mrz` package lists. */
export const COUNTRY_NAMES: Vocabulary = {
  en: `usa, united states, uk, united kingdom, great britain, england, scotland, wales,
    northern ireland, netherlands, czech republic, russia, south korea, taiwan, turkey, vietnam,
    uae`,
  native: `deutschland, österreich, schweiz, suisse, svizzera, españa, italia, nederland, belgië,
    belgique, sverige, norge, danmark, suomi, polska, česká republika, slovensko, slovenija,
    hrvatska, magyarország, türkiye, brasil, éire, eesti, latvija, lietuva, ελλάδα, россия`,
};

/** Labels that are also towns, state codes or postcode areas: "Reading RG1 3EH". */
export const AMBIGUOUS_LABELS: Vocabulary = {
  towns: 'reading, mobile, price, run, pan, résidence, residency',
  codes: 'id, dl, dd, ph, rg',
};

const US_STATE =
  'A[AEKLPRZ]|C[AOT]|D[CE]|FL|G[AU]|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[AIT]|W[AIVY]';
const CANADIAN_PROVINCE = 'AB|BC|MB|N[BLSTU]|ON|PE|QC|SK|YT';
const BRITISH_DISTRICT = String.raw`[A-PR-UWYZ][A-HK-Y]?\d[A-Z\d]?`;
const BRITISH_UNIT = '[ABD-HJLNP-UW-Z]{2}';

/**
 * Formats that show an address by themselves, matched against words joined by single spaces.
 * Recognition reads a zero among letters as "O".
 */
export const POSTAL_CODE_FORMATS: Record<string, string> = {
  australia: String.raw`(?:NSW|VIC|QLD|TAS|ACT|SA|WA|NT) (?!19|20[1-3])\d{4}$`,
  brazil: String.raw`CEP \d{5}-\d{3}`,
  canada: String.raw`[A-Z]\d[A-Z] ?\d[A-Z]\d`,
  canadaAfterProvince: String.raw`(?:${CANADIAN_PROVINCE}) ?[A-Z][\dO][A-Z] ?[\dO][A-Z][\dO]`,
  ireland: String.raw`[AC-FHKNPRTV-Y]\d[\dW] [AC-FHKNPRTV-Y][\dAC-FHKNPRTV-Y]{2}\d$`,
  netherlands: String.raw`^[1-9]\d{3} ?[A-Z]{2}(?: ?[A-Z][a-z]{2,30}| [A-Z]{4,30}$)`,
  unitedKingdom: String.raw`${BRITISH_DISTRICT} [\dO]${BRITISH_UNIT}`,
  unitedKingdomAfterTown: String.raw`^[A-Za-z ]{3,30} ${BRITISH_DISTRICT}\d${BRITISH_UNIT}$`,
  unitedStates: String.raw`(?!^ID)(?:${US_STATE}|USA) \d{5}(?:-\d{4})?`,
};
