const MONTH = '(?:0[1-9]|1[0-2])';
const DAY = String.raw`(?:[0-2]\d|3[01])`;

/**
 * Formats that are distinctive enough to need no label. Check digits are not tested, because a
 * misread digit must not leave the rest of the number visible.
 */
export const NATIONAL_NUMBER_FORMATS: Record<string, string> = {
  belgianNationalNumber: String.raw`\d\d\.\d\d\.\d\d-\d{3}\.\d\d`,
  brazilianCpf: String.raw`\d{3}\.\d{3}\.\d{3}-\d\d`,
  britishDrivingLicence: String.raw`[A-Z][A-Z9]{4} ?\d{6} ?[A-Z][A-Z9]\d[A-Z]{2}(?: \d\d)?`,
  britishNationalInsurance: String.raw`[A-Z]{2} ?\d\d ?\d\d ?\d\d ?[A-D]`,
  chileanRun: String.raw`\d{1,2}\.\d{3}\.\d{3}-[\dKX]`,
  chineseResidentId: String.raw`[1-8]\d{5} ?(?:19|20)\d\d${MONTH}${DAY} ?\d{3}[\dXx]`,
  czechBirthNumber: String.raw`\d\d[0156]\d${DAY}/\d{3,4}`,
  danishOrLatvianPersonalCode: String.raw`${DAY}${MONTH}\d\d-\d{4,5}`,
  emiratesId: String.raw`784-\d{4}-\d{7}-\d`,
  finnishPersonalCode: String.raw`${DAY}${MONTH}\d\d[-+A]\d{3}[\dA-Y]`,
  frenchSocialSecurity: String.raw`[12] \d\d ${MONTH} \d[\dAB] \d{3} \d{3}(?: \d\d)?`,
  germanPensionNumber: String.raw`\d\d ?${DAY}${MONTH}\d\d ?[A-Z] ?\d{3}`,
  hongKongId: String.raw`[A-Z]{1,2}\d{6} ?\([\dA]\)`,
  indianAadhaar: String.raw`(?<!\d )[2-9]\d{3} \d{4} \d{4}(?! \d)`,
  indianPan: String.raw`[A-Z]{5}\d{4}[A-Z]`,
  italianFiscalCode: String.raw`[A-Z]{3} ?[A-Z]{3} ?[\dO]{2}[A-T][\dO]{2} ?[A-Z][\dO]{3}[A-Z]`,
  koreanResidentNumber: String.raw`\d\d${MONTH}${DAY} ?- ?[1-8]\d{6}`,
  malaysianId: String.raw`\d\d${MONTH}${DAY}-\d\d-\d{4}`,
  mexicanCurp: String.raw`[A-Z]{4}\d{6}[HM][A-Z]{5}[A-Z\d]\d`,
  pakistaniCnic: String.raw`\d{5}-\d{7}-\d`,
  singaporeanNric: String.raw`[STFGM]\d{7}[A-Z]`,
  spanishDniOrNie: String.raw`(?:\d{8}|\d\d\.\d{3}\.\d{3}|[XYZ]-?\d{7})-?[A-Z]`,
  swedishPersonalNumber: String.raw`(?:19|20)?\d\d${MONTH}${DAY}[-+]\d{4}`,
  swissSocialInsurance: String.raw`756\.\d{4}\.\d{4}\.\d\d`,
  taiwaneseId: String.raw`[A-Z][12]\d{8}`,
  usSocialSecurity: String.raw`(?:\d{3}-\d\d|[Xx*]{3}-[Xx*]{2})-\d{4}|(?<!\d )\d{3} \d\d \d{4}(?! \d)`,
};
