import { LEAF, leafOf, toProbability, type Tree } from '../../apps/server/src/extraction/classifier/trees';
import type { Example, Fitter } from './lessons';
import { seededRandom } from './random';

interface RowExample extends Example {
  row: Float32Array;
}

const TREES = 100;
const MAX_DEPTH = 6;
const RATE = 0.1;
const SMOOTHING = 10;
const MIN_GAIN = 2;
const MIN_CURVATURE = 3;
const SHARE_OF_FEATURES = 0.2;
const DRAWN = 12_000;
/** In times the average site's error. */
const MAX_ERROR_OF_SITE = 2;
const BINS = 32;
const TREES_OF_A_DRAW = 5;

/** An example while it is boosted. */
interface Point extends Example {
  bins: Uint8Array;
  logOdds: number;
  slope: number;
  curvature: number;
}

/** The features that a tree may split on, and which way each feature may move the log-odds: 1, -1, or 0 for either. */
interface Choice {
  features: number[];
  directions: number[];
}

/** Thresholds that cut a feature's values into bins of about the same number of examples. */
function thresholdsOf(examples: RowExample[], feature: number): number[] {
  const values = Float32Array.from(examples, ({ row }) => row[feature] ?? 0).sort();
  const cuts = Array.from({ length: BINS - 1 }, (_, nth) => {
    const low = values[Math.floor((nth * values.length) / (BINS - 1))] ?? 0;
    const high = values[values.lastIndexOf(low) + 1];
    return high === undefined ? [] : [Number(((low + high) / 2).toFixed(3))];
  });
  return [...new Set(cuts.flat())];
}

const stepOf = (slope: number, curvature: number): number => -slope / (curvature + SMOOTHING);
const worth = (slope: number, curvature: number): number => -slope * stepOf(slope, curvature);

/** For each feature and bin, the sums of the points' slopes and curvatures. */
function histogramOf(points: Point[], features: number[]): Float64Array {
  const sums = new Float64Array(features.length * BINS * 2);
  for (const { bins, slope, curvature } of points) {
    for (let nth = 0; nth < features.length; nth += 1) {
      const at = (nth * BINS + (bins[features[nth] as number] as number)) * 2;
      (sums[at] as number) += slope;
      (sums[at + 1] as number) += curvature;
    }
  }
  return sums;
}

/** Grows a tree whose thresholds are the numbers of bins. */
function grow(points: Point[], choice: Choice, depth: number, sums = histogramOf(points, choice.features)): Tree {
  const { features, directions } = choice;
  let [slope, curvature] = [0, 0];
  for (const point of points) {
    slope += point.slope;
    curvature += point.curvature;
  }
  let best = { gain: MIN_GAIN + worth(slope, curvature), feature: -1, bin: 0 };
  for (let nth = 0; nth < features.length && depth < MAX_DEPTH; nth += 1) {
    const feature = features[nth] ?? 0;
    for (
      let bin = 0, lowSlope = 0, lowCurvature = 0;
      bin < BINS && curvature - lowCurvature >= MIN_CURVATURE;
      bin += 1
    ) {
      lowSlope += sums[(nth * BINS + bin) * 2] as number;
      lowCurvature += sums[(nth * BINS + bin) * 2 + 1] as number;
      const highSlope = slope - lowSlope;
      const highCurvature = curvature - lowCurvature;
      if (lowCurvature < MIN_CURVATURE || highCurvature < MIN_CURVATURE) continue;
      const gain = worth(lowSlope, lowCurvature) + worth(highSlope, highCurvature);
      if (gain <= best.gain) continue;
      const rise = stepOf(highSlope, highCurvature) - stepOf(lowSlope, lowCurvature);
      if (rise * (directions[feature] ?? 0) >= 0) best = { gain, feature, bin };
    }
  }
  const { feature, bin } = best;
  if (feature < 0) return [LEAF, Number((RATE * stepOf(slope, curvature)).toFixed(3))];

  const [low, high]: [Point[], Point[]] = [[], []];
  for (const point of points) ((point.bins[feature] ?? 0) <= bin ? low : high).push(point);
  // The larger side's sums are what the smaller side leaves.
  const smaller = low.length < high.length ? low : high;
  const ofSmaller = histogramOf(smaller, depth + 1 < MAX_DEPTH ? features : []);
  for (let at = 0; at < ofSmaller.length; at += 1) (sums[at] as number) -= ofSmaller[at] as number;
  const branch = (side: Point[]): Tree => grow(side, choice, depth + 1, side === smaller ? ofSmaller : sums);
  const lowTree = branch(low);
  return [feature, bin, lowTree.length, ...lowTree, ...branch(high)];
}

/**
 * Draws points by how wrong they still are, and weighs each as much as those that it stands for.
 * A site that stays very wrong is more likely marked wrongly, so it counts for less.
 */
function draw(points: Point[], random: () => number): Point[] {
  const errors = points.map(
    ({ logOdds, label, weight }) => (Math.abs(toProbability(logOdds) - Number(label)) + 0.01) * weight,
  );
  const ofSites = new Map<string, number>();
  points.forEach(({ site }, nth) => ofSites.set(site, (ofSites.get(site) ?? 0) + (errors[nth] ?? 0)));
  const total = errors.reduce((sum, error) => sum + error, 0);
  const mostError = (MAX_ERROR_OF_SITE * total) / ofSites.size;
  const drawn: Point[] = [];
  points.forEach((point, nth) => {
    const chance = Math.min(1, ((errors[nth] ?? 0) * DRAWN) / total);
    if (random() >= chance) return;
    const trust = Math.min(1, mostError / (ofSites.get(point.site) ?? 1));
    drawn.push({ ...point, weight: (point.weight * trust) / chance });
  });
  return drawn;
}

function boost(points: Point[], choice: Choice): Tree {
  for (const point of points) {
    const belief = toProbability(point.logOdds);
    point.slope = (belief - Number(point.label)) * point.weight;
    point.curvature = belief * (1 - belief) * point.weight;
  }
  const tree = grow(points, choice, 0);
  for (const point of points) point.logOdds += leafOf(tree, point.bins);
  return tree;
}

function withThresholds(binned: Tree, thresholds: number[][]): Tree {
  const tree = [...binned];
  for (let at = 0; at < tree.length; at += tree[at] === LEAF ? 2 : 3) {
    const [feature = LEAF, bin = 0] = tree.slice(at, at + 2);
    if (feature !== LEAF) tree[at + 1] = thresholds[feature]?.[bin] ?? 0;
  }
  return tree;
}

/** Gradient-boosted trees, under logistic loss. */
export function treeFitter(examples: RowExample[], directions: number[]): Fitter<Tree[]> {
  const allFeatures = [...(examples[0]?.row.keys() ?? [])];
  const sample = examples.filter((_, nth) => nth % Math.ceil(examples.length / 5000) === 0);
  const thresholds = allFeatures.map((feature) => thresholdsOf(sample, feature));
  const allBins = new Uint8Array(examples.length * allFeatures.length);
  const binsOf = ({ row }: RowExample, nth: number): Uint8Array => {
    const bins = allBins.subarray(nth * row.length, (nth + 1) * row.length);
    thresholds.forEach((cuts, feature) => {
      let bin = 0;
      while (bin < cuts.length && (row[feature] as number) > (cuts[bin] as number)) bin += 1;
      bins[feature] = bin;
    });
    return bins;
  };
  const binned = examples.map((example, nth) => ({ example, bins: binsOf(example, nth) }));

  return (isUsed) => {
    const random = seededRandom(1);
    const points = binned
      .filter(({ example }) => isUsed(example))
      .map(({ example: { site, label, weight }, bins }) => ({
        bins,
        site,
        label,
        weight,
        logOdds: 0,
        slope: 0,
        curvature: 0,
      }));
    return Array.from({ length: TREES / TREES_OF_A_DRAW }).flatMap(() => {
      const drawn = draw(points, random);
      const trees = Array.from({ length: TREES_OF_A_DRAW }, () =>
        boost(drawn, { directions, features: allFeatures.filter(() => random() < SHARE_OF_FEATURES) }),
      );
      for (const point of points) for (const tree of trees) point.logOdds += leafOf(tree, point.bins);
      return trees.map((tree) => withThresholds(tree, thresholds));
    });
  };
}
