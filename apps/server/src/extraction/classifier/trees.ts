/**
 * A decision tree, laid out flat because it is walked faster so. A leaf is LEAF and its log-odds. A split is a feature,
 * a threshold and the length of the tree for values up to that, then that tree, then the one for values above.
 */
export type Tree = number[];

export const LEAF = -1;

export const toProbability = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

export function leafOf(tree: Tree, row: ArrayLike<number>): number {
  let at = 0;
  while (tree[at] !== LEAF) {
    const isLow = (row[tree[at] as number] as number) <= (tree[at + 1] as number);
    at += isLow ? 3 : 3 + ((tree[at + 2] as number) | 0);
  }
  return tree[at + 1] as number;
}

/** The probability that boosted trees give to a row of features. */
export function predict(trees: Tree[], row: ArrayLike<number>): number {
  let logOdds = 0;
  for (const tree of trees) logOdds += leafOf(tree, row);
  return toProbability(logOdds);
}
