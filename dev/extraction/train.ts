import { parseArgs } from 'node:util';
import { siteOf } from '@earmark/contract';
import { measureAccuracy, summarise } from './accuracy';
import { composePages } from './composedPages';
import { toLesson } from './lessons';
import { readMarkedPages } from './markedPages';
import { foldOf, trainClassifier } from './trainClassifier';
import { writeModel } from './writeModel';

const MODEL = new URL('../../apps/server/src/extraction/classifier/model.json', import.meta.url);
const COMPOSED_PAGES = 2000;
const VALIDATION_FOLDS = 5;

const { values, positionals } = parseArgs({ allowPositionals: true, options: { validate: { type: 'boolean' } } });
const pages = positionals.flatMap((folder) => [...readMarkedPages(folder)]);
if (pages.length === 0)
  throw new Error('Name a folder of marked pages: npm run train:extraction -- <folder> [--validate]');
const lessons = [...pages, ...composePages(pages, COMPOSED_PAGES)].map(toLesson);

if (values.validate) {
  const results = Array.from({ length: VALIDATION_FOLDS }, (_, fold) => {
    const { classifier } = trainClassifier(lessons.filter(({ site }) => foldOf(site, VALIDATION_FOLDS) !== fold));
    const unseen = pages.filter(({ url }) => foldOf(siteOf(url), VALIDATION_FOLDS) === fold);
    return unseen.map((page) => measureAccuracy(page, classifier));
  });
  console.log('On sites that the classifier had not seen:');
  console.table(summarise(results.flat()));
} else {
  const { classifier, features } = trainClassifier(lessons);
  writeModel(MODEL, classifier, features);
  console.log('On the pages that it learned from:');
  console.table(summarise(pages.map((page) => measureAccuracy(page, classifier))));
}
