import { writeFileSync } from 'node:fs';
import type { Classifier } from '../../apps/server/src/extraction/classifier/classify';
import type { Lexicon } from '../../apps/server/src/extraction/classifier/lexicon';

const CREDIT =
  'Learned from the marks of WCXB (Murrough Foley, CC BY 4.0), the parser tests of Fundus (Max Dallabetta, Conrad Dobberstein, Aaron Wey and contributors, MIT) and the article extraction benchmark (Konstantin Lopuhin and Scrapinghub, MIT).';

/** A line for each weight, followed by its words. */
function toLines(lexicon: Lexicon): string[] {
  const weights = [...new Set(lexicon.values())].sort((one, other) => one - other);
  return weights.map((weight) =>
    [weight, ...[...lexicon.keys()].filter((term) => lexicon.get(term) === weight)].join(' '),
  );
}

/** Each tree is stored as one string, which keeps the file short and spares the type checker. */
export function writeModel(path: string | URL, { lexicons, passes }: Classifier, features: string[]): void {
  const model = {
    credit: CREDIT,
    features: features.join(' '),
    wording: toLines(lexicons.wording),
    naming: toLines(lexicons.naming),
    passes: passes.map((trees) => trees.map((tree) => JSON.stringify(tree))),
  };
  writeFileSync(path, `${JSON.stringify(model, null, 2)}\n`);
}
