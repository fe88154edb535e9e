import type { Vocabulary } from './terms';

/** Short and native names, besides the English ISO 3166 names that the `mrz` package lists. */
export const COUNTRY_NAMES: Vocabulary = {
  en: `usa, united states, uk, united kingdom, great britain, england, scotland, wales,
    northern ireland, netherlands, czech republic, russia, south korea, taiwan, turkey, vietnam, uae`,
  native: `deutschland, österreich, schweiz, suisse, svizzera, españa, italia, nederland, belgië,
    belgique, sverige, norge, danmark, suomi, polska, česká republika, slovensko, slovenija,
    hrvatska, magyarország, türkiye, brasil, éire, eesti, latvija, lietuva, ελλάδα, россия`,
};

/** State, province and military codes that stand before a postal code. */
export const REGION_CODES = {
  us: `AL, AK, AZ, AR, CA, CO, CT, DE, DC, FL, GA, HI, ID, IL, IN, IA, KS, KY, LA, ME, MD, MA, MI, MN,
    MS, MO, MT, NE, NV, NH, NJ, NM, NY, NC, ND, OH, OK, OR, PA, PR, RI, SC, SD, TN, TX, UT, VT, VA,
    WA, WV, WI, WY, AA, AE, AP`,
  au: 'NSW, VIC, QLD, TAS, ACT, SA, WA, NT',
} satisfies Vocabulary;
