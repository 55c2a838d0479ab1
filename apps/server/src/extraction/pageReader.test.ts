import { expect, it } from 'vitest';
import { createPageReader } from './pageReader';

it('reads posted HTML in a thread', async () => {
  const reader = createPageReader({ allowedAddresses: [] });
  const html = `<p>${'The ferry went back into service on Monday morning. '.repeat(10)}`;
  expect(await reader.read({ url: 'https://example.com/', html })).toMatchObject({ language: 'en', wordCount: 90 });
  await reader.close();
});
