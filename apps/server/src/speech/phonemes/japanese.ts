import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { IpadicFeatures, Tokenizer } from 'kuromoji';

let loading: Promise<Tokenizer<IpadicFeatures>> | undefined;

async function loadDictionary(): Promise<Tokenizer<IpadicFeatures>> {
  const { default: kuromoji } = await import('kuromoji');
  const dicPath = join(dirname(createRequire(import.meta.url).resolve('kuromoji/package.json')), 'dict');
  const builder = kuromoji.builder({ dicPath });
  return promisify(builder.build.bind(builder))();
}

/** Japanese as it is pronounced, in katakana. */
export async function readJapanese(text: string): Promise<string> {
  const tokenizer = await (loading ??= loadDictionary());
  return tokenizer
    .tokenize(text)
    .map((word) => word.pronunciation ?? word.surface_form)
    .join(' ');
}
