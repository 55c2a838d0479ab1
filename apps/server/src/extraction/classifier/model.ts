import type { Classifier } from './classify';
import type { Lexicon } from './lexicon';
import model from './model.json';
import type { Tree } from './trees';

function toLexicon(lines: string[]): Lexicon {
  const groups = lines.map((line) => line.split(' '));
  return new Map(groups.flatMap(([weight, ...terms]) => terms.map((term) => [term, Number(weight)])));
}

/** The classifier that `npm run train:extraction` wrote. */
export const trainedClassifier: Classifier = {
  lexicons: { wording: toLexicon(model.wording), naming: toLexicon(model.naming) },
  passes: model.passes.map((trees) => trees.map((tree) => JSON.parse(tree) as Tree)),
};
