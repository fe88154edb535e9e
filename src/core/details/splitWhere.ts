/** Splits `items` into runs, between each two neighbours for which `isBreak` is true. */
export function splitWhere<T>(
  items: readonly T[],
  isBreak: (previous: T, next: T) => boolean,
): T[][] {
  const runs: T[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isBreak(items[index - 1], item)) runs.push([item]);
    else runs[runs.length - 1].push(item);
  });
  return runs;
}
