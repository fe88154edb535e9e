import { getSum } from '../../math';

const PRODUCT_CODE = /^\d{12,14}$/;

/** `weigh` receives every second digit from the right, starting with the last but one. */
function hasCheckDigit(digits: string, weigh: (digit: number) => number): boolean {
  const values = Array.from(digits, Number).reverse();
  return getSum(values.map((digit, index) => (index % 2 ? weigh(digit) : digit))) % 10 === 0;
}

export function passesLuhnCheck(digits: string): boolean {
  return hasCheckDigit(digits, (digit) => (digit > 4 ? 2 * digit - 9 : 2 * digit));
}

/** True for a valid EAN or UPC, as printed beside an item. */
export function isProductCode(text: string): boolean {
  return PRODUCT_CODE.test(text) && hasCheckDigit(text, (digit) => 3 * digit);
}
