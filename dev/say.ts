import { createInterface } from 'node:readline';
import { languages, toLanguage } from '@earmark/contract';
import { transcribeParagraph } from './narration/transcribeParagraph';

const tag = process.argv[2] ?? '';
const language = toLanguage(tag);
if (!language) {
  console.error(`Usage: npm run --silent say -- LANGUAGE < paragraphs.txt\nLanguages: ${languages.join(' ')} en-US`);
  process.exit(1);
}

const dialect = /^en[-_]us$/i.test(tag) ? 'en-us' : undefined;
for await (const paragraph of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  console.log(JSON.stringify(await transcribeParagraph(paragraph, language, dialect)));
}
