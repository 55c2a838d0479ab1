import { expect, it } from 'vitest';
import { decodePage } from './decodePage';

const said = 'The café’s “toll” was €2, and the people of the village paid it.';
const asWindows1252 = (head) =>
  Buffer.from(`${head}The caf\xe9\x92s \x93toll\x94 was \x802, and the people of the village paid it.`, 'latin1');

it.each([
  ['undeclared UTF-8', { bytes: Buffer.from(said) }],
  ['undeclared UTF-8 after a long script', { bytes: Buffer.from(`<script>${'a;'.repeat(200_000)}</script>${said}`) }],
  ['undeclared Windows-1252', { bytes: asWindows1252('') }],
  ['UTF-16 with a byte order mark', { bytes: Buffer.from(`\ufeff${said}`, 'utf16le') }],
  ['an encoding named in the page', { bytes: asWindows1252('<meta charset="iso-8859-1">') }],
  ['an encoding named in the header', { bytes: asWindows1252('<meta charset="utf-8">'), charset: 'windows-1252' }],
  ['an encoding that does not exist', { bytes: Buffer.from(said), charset: 'utf-9' }],
])('reads %s', (_, fetched) => {
  expect(decodePage(fetched).slice(-said.length)).toBe(said);
});

it('reads undeclared UTF-8 that has a single character beyond ASCII', () => {
  const text = `It’s said that ${'the people of the village went to the bridge and '.repeat(40)}crossed.`;
  expect(decodePage({ bytes: Buffer.from(text) })).toBe(text);
});

it('reads undeclared Latin-1 and Windows-1251', () => {
  const french = 'Le pont a rouvert après la crue, et les élèves sont passés les premiers.';
  expect(decodePage({ bytes: Buffer.from(french, 'latin1') })).toBe(french);

  const russian = 'Мост через реку снова открыли в субботу, и первыми по нему прошли дети из начальной школы.';
  const bytes = Uint8Array.from(russian, (letter) => letter.charCodeAt(0) - (letter >= 'А' ? 0x350 : 0));
  expect(decodePage({ bytes })).toBe(russian);
});

it('names an encoding that browsers refuse', () => {
  expect(() => decodePage({ bytes: Buffer.from(said), charset: 'iso-2022-kr' })).toThrow(
    expect.objectContaining({ obstacle: { kind: 'encoding' } }),
  );
});
