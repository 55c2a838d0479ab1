import { expect, test } from 'vitest';
import { parseOptions } from './options';

test('a mistyped option is named, with the list of real ones', () => {
  expect(() => parseOptions(['--apionly'])).toThrow(/Unknown option '--apionly'.*--api-only/s);
});
