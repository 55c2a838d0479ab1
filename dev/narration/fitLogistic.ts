import type { Model } from '../../apps/server/src/narration/readings/homographs';

export interface Example {
  /** For each possible answer, the clues that count towards it, under the owner of their weights. */
  options: Record<string, string[]>[];
  answer: number;
  weight: number;
}

interface Weight {
  value: number;
  rate: number;
  squaredGradients: number;
}

/** How fast a weight may move. A sentence has many clues to its grammar and its topic, and each says little. */
const RATES = { grammar: 0.2, topic: 0.25, neighbour: 0.45 };
const PASSES = 3;
/** The right answer has to win by this much, which helps the rare readings. */
const MARGIN = 2;

function rateOf(owner: string, clue: string): number {
  if (clue.startsWith('~')) return RATES.topic;
  return /^(?:verbs?|past|name|adjective)$/.test(owner) ? RATES.grammar : RATES.neighbour;
}

/** A prime, so that stepping by it visits every example once, in a mixed order that is the same in every run. */
const STRIDE = 104_729;

/** One step of AdaGrad on the cross-entropy. */
function learn(options: Weight[][], { answer, weight }: Example): void {
  const odds = options.map((weights, option) =>
    Math.exp(weights.reduce((sum, { value }) => sum + value, option === answer ? -MARGIN : 0)),
  );
  const total = odds.reduce((sum, each) => sum + each);
  for (const [option, weights] of options.entries()) {
    const gradient = ((odds[option] ?? 0) / total - Number(option === answer)) * weight;
    for (const each of weights) {
      each.squaredGradients += gradient ** 2;
      each.value -= (each.rate * gradient) / Math.sqrt(each.squaredGradients);
    }
  }
}

/** Fits a multinomial logistic model, drops the weights that moved less than one full step, and fits the rest again. */
export function fitLogistic(examples: Example[]): Model {
  const owners = new Map<string, Map<string, Weight>>();

  function weightsFor([owner, clues]: [string, string[]]): Weight[] {
    const known = owners.get(owner) ?? new Map<string, Weight>();
    owners.set(owner, known);
    return clues.map((clue) => {
      const weight = known.get(clue) ?? { value: 0, rate: rateOf(owner, clue), squaredGradients: 0.1 };
      known.set(clue, weight);
      return weight;
    });
  }

  const mixed = examples
    .flatMap((_, index) => examples[(index * STRIDE) % examples.length] ?? [])
    .map((example) => [example.options.map((option) => Object.entries(option).flatMap(weightsFor)), example] as const);
  const train = (): void => {
    for (let pass = 0; pass < PASSES; pass++) for (const [options, example] of mixed) learn(options, example);
  };

  train();
  for (const known of owners.values()) {
    for (const [clue, weight] of known) {
      if (Math.abs(weight.value) >= weight.rate) continue;
      weight.value = weight.rate = 0;
      known.delete(clue);
    }
  }
  train();

  const rounded = (known: Map<string, Weight>): Record<string, number> =>
    Object.fromEntries(Array.from(known, ([clue, { value }]) => [clue, Number(value.toFixed(2))]));
  return Object.fromEntries(Array.from(owners, ([owner, known]) => [owner, rounded(known)]));
}
