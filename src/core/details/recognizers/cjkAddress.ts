import { CJK } from '../text/characters';
import { createPatternRecognizer } from './patternRecognizer';

const NUMERAL = String.raw`[\d一二三四五六七八九十]`;
const DISTRICT = /[省市县縣県区區郡镇鎮乡鄉村町]|[시군구] /;
const STREET_NUMBER = new RegExp(
  String.raw`${NUMERAL} ?(?:[号號番巷弄室楼樓栋棟组組鄰]|丁目)|[${CJK}] ?\d{1,4}[-ー]\d|[路街道로길] ?\d`,
);

/** Chinese, Japanese and Korean addresses, which run from the region down to the door. */
export const cjkAddressRecognizer = createPatternRecognizer({
  category: 'address',
  pattern: new RegExp(String.raw`(?:〒 ?\d{3}-?\d{4}|[${CJK}])(?: ?[${CJK}\dA-Z()-]){0,80}`, 'g'),
  validate: (value, labelKinds) =>
    value.startsWith('〒') ||
    (DISTRICT.test(value) && (STREET_NUMBER.test(value) || labelKinds.includes('address'))),
});
