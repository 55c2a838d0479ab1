import type { Lexicon } from '../../apps/server/src/extraction/classifier/lexicon';
import { toProbability } from '../../apps/server/src/extraction/classifier/trees';
import type { Example, Fitter } from './lessons';
import { seededRandom } from './random';

export interface TermExample extends Example {
  terms: string[];
  /** Passages of one group share a base rate, so that words learn only what the group does not tell. */
  group: number;
}

const MIN_SITES = 12;
const EPOCHS = 2;
const RATE = 0.3;
const MIN_WEIGHT = 0.3;

/** A weight under AdaGrad, whose steps shrink as its gradients add up. */
class Weight {
  value = 0;
  private squares = 1;

  step(gradient: number): void {
    this.squares += gradient * gradient;
    this.value -= (RATE * gradient) / Math.sqrt(this.squares);
  }
}

/** Only words that many sites use are learned, so that no site is. */
function commonTerms(examples: TermExample[]): string[] {
  const sites = new Map<string, Set<string>>();
  for (const { terms, site } of examples) {
    for (const term of terms) if (!sites.get(term)?.add(site)) sites.set(term, new Set([site]));
  }
  return [...sites]
    .filter(([, { size }]) => size >= MIN_SITES)
    .map(([term]) => term)
    .sort();
}

/** Logistic regression over words. */
export function lexiconFitter(examples: TermExample[]): Fitter<Lexicon> {
  const vocabulary = commonTerms(examples);
  const numbers = new Map(vocabulary.map((term, number) => [term, number]));
  const random = seededRandom(1);
  const shuffled = examples
    .map((example) => ({
      example,
      known: example.terms.map((term) => numbers.get(term) ?? -1).filter((number) => number >= 0),
      order: random(),
    }))
    .sort((one, other) => one.order - other.order);

  return (isUsed) => {
    const weights = vocabulary.map(() => new Weight());
    const baseRates: Weight[] = [];
    const used = shuffled.filter(({ example }) => isUsed(example));
    for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
      for (const { example, known } of used) {
        const scale = 1 / Math.sqrt(example.terms.length + 1);
        const base = (baseRates[example.group] ??= new Weight());
        const sum = known.reduce((total, number) => total + (weights[number]?.value ?? 0), 0);
        const error = (toProbability(base.value + sum * scale) - Number(example.label)) * example.weight;
        base.step(error);
        for (const number of known) weights[number]?.step(error * scale);
      }
    }
    const entries = vocabulary.map((term, number) => [term, Number(weights[number]?.value.toFixed(1))] as const);
    return new Map(entries.filter(([, weight]) => Math.abs(weight) >= MIN_WEIGHT));
  };
}
