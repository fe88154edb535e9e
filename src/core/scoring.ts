/** A number counts in proportion, usually 0–1; a boolean counts as 0 or 1. */
type Features<Name extends string> = Record<Name, number | boolean>;

export function getWeightedScore<Name extends string>(
  weights: Record<Name, number>,
  features: Features<NoInfer<Name>>,
): number {
  let score = 0;
  for (const name in weights) score += weights[name] * Number(features[name]);
  return score;
}

/** The first item with the highest score, provided that the score exceeds `threshold`. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item, index: number) => number,
  threshold = 0,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = threshold;
  for (const [index, item] of items.entries()) {
    const score = getScore(item, index);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}
