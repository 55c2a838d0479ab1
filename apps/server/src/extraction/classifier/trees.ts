/** A leaf's log-odds, or a split: a feature, a threshold, and the trees for values up to it and above it. */
export type Tree = number | [feature: number, threshold: number, low: Tree, high: Tree];

export const toProbability = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

export function leafOf(tree: Tree, row: ArrayLike<number>): number {
  let node = tree;
  while (typeof node !== 'number') node = (row[node[0]] ?? 0) <= node[1] ? node[2] : node[3];
  return node;
}

/** The probability that boosted trees give to a row of features. */
export function predict(trees: Tree[], row: ArrayLike<number>): number {
  let logOdds = 0;
  for (const tree of trees) logOdds += leafOf(tree, row);
  return toProbability(logOdds);
}
