import { CJK } from '../../text/characters';
import { createPatternRecognizer } from './patternRecognizer';

const NUMERAL = String.raw`[\d一二三四五六七八九十]`;
const DISTRICT = '[省市县縣県区區郡镇鎮乡鄉村町시군구]';
const DOOR = `${NUMERAL} ?(?:[号號番巷弄室楼樓栋棟组組鄰호층]|丁目)`;
const ADDRESS_LINE = String.raw`(?:〒 ?\d{3}-?\d{4}|[${CJK}])(?: ?[${CJK}\dA-Z()-]){0,80}`;
const BUILDING_LINE = String.raw`(?<=[\d号號])\n[${CJK}]{1,16} ?\d{1,4}[号號室]{0,2}(?![^\n\f])`;
// The rest of a wrapped address names a door, and no date.
const WRAPPED_LINE = String.raw`\n(?=[^\n\f\0]{0,30}${DOOR})[${CJK}\dA-Z(), -]{2,40}(?![^\n\f])`;
const ADDRESS_SIGN = new RegExp(
  [
    '^〒',
    `(?:${DISTRICT}|[路街道]).{0,20}${DOOR}`,
    String.raw`${DISTRICT}.{0,20}(?:\d[-ー]\d|[路街道로길] ?\d)`,
    `[省市县縣県都府시].{1,6}${DISTRICT}.{1,20}`,
  ].join('|'),
);
// A police bureau, a company or a bank branch is named after its district too.
const ORGANIZATION = /(?:局|公司|会社|委员会|委員会|支行|政府)$/;

/** Chinese, Japanese and Korean addresses, which run from the region down to the door. */
export const cjkAddressRecognizer = createPatternRecognizer({
  category: 'address',
  pattern: new RegExp(
    `${ADDRESS_LINE}(?:${BUILDING_LINE}|(?<=${DISTRICT}.{0,20})${WRAPPED_LINE})?`,
    'g',
  ),
  validate: (value) => ADDRESS_SIGN.test(value) && (/\d/.test(value) || !ORGANIZATION.test(value)),
});
