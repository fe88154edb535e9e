import { foldCharacters } from '../text/foldCharacters';

/** January to December, in the form that dates use. Abbreviations are their prefixes. */
const MONTH_NAMES = {
  en: 'january february march april may june july august september october november december',
  de: 'januar februar märz april mai juni juli august september oktober november dezember',
  deVariants: 'jänner feber mrz april mai juni juli august september oktober november dezember',
  fr: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  pt: 'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  it: 'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  nl: 'januari februari maart april mei juni juli augustus september oktober november december',
  nlShort: 'jan feb mrt apr mei jun jul aug sep okt nov dec',
  sv: 'januari februari mars april maj juni juli augusti september oktober november december',
  da: 'januar februar marts april maj juni juli august september oktober november december',
  fi: 'tammikuuta helmikuuta maaliskuuta huhtikuuta toukokuuta kesäkuuta heinäkuuta elokuuta syyskuuta lokakuuta marraskuuta joulukuuta',
  pl: 'stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia',
  cs: 'ledna února března dubna května června července srpna září října listopadu prosince',
  hr: 'siječnja veljače ožujka travnja svibnja lipnja srpnja kolovoza rujna listopada studenoga prosinca',
  hu: 'január február március április május június július augusztus szeptember október november december',
  ro: 'ianuarie februarie martie aprilie mai iunie iulie august septembrie octombrie noiembrie decembrie',
  tr: 'ocak şubat mart nisan mayıs haziran temmuz ağustos eylül ekim kasım aralık',
  ga: 'eanáir feabhra márta aibreán bealtaine meitheamh iúil lúnasa mfómh dfómh samhain nollaig',
  id: 'januari februari maret april mei juni juli agustus september oktober november desember',
  ms: 'januari februari mac april mei jun julai ogos september oktober november disember',
  el: 'ιανουαρίου φεβρουαρίου μαρτίου απριλίου μαΐου ιουνίου ιουλίου αυγούστου σεπτεμβρίου οκτωβρίου νοεμβρίου δεκεμβρίου',
  ru: 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
  uk: 'січня лютого березня квітня травня червня липня серпня вересня жовтня листопада грудня',
};
const MIN_ABBREVIATION_LENGTH = 3;

export const ROMAN_MONTHS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');

function buildMonthIndex(): Map<string, Set<number>> {
  const monthsByPrefix = new Map<string, Set<number>>();
  for (const names of Object.values(MONTH_NAMES)) {
    for (const [index, name] of foldCharacters(names).split(' ').entries()) {
      for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length++) {
        const prefix = name.slice(0, length);
        monthsByPrefix.set(
          prefix,
          (monthsByPrefix.get(prefix) ?? new Set<number>()).add(index + 1),
        );
      }
    }
  }
  return monthsByPrefix;
}

const MONTHS_BY_PREFIX = buildMonthIndex();

/** The months that a folded name or abbreviation can mean: "lip" is 7 in Polish, 6 in Croatian. */
export function getMonthsByName(name: string): number[] {
  return Array.from(MONTHS_BY_PREFIX.get(name) ?? []);
}
