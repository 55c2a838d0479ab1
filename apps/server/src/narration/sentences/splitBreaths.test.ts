import { expect, it } from 'vitest';
import { splitBreaths } from './splitBreaths';

const breaths = (text, language = 'en') => splitBreaths(text, language).map(({ from, to }) => text.slice(from, to));
const words = (count) => Array(count).fill('word').join(' ');

it('leaves a sentence of 300 characters whole', () => {
  expect(breaths(`${words(60)}.`)).toHaveLength(1);
});

it('prefers a semicolon to a comma, a comma to a conjunction, and a conjunction to any space', () => {
  expect(breaths(`${words(30)}; ${words(5)}, ${words(35)}.`)[0]).toBe(`${words(30)};`);
  expect(breaths(`${words(30)}, ${words(5)} because ${words(35)}.`)[0]).toBe(`${words(30)},`);
  expect(breaths(`${words(30)} because ${words(40)}.`)[1]).toBe(`because ${words(40)}.`);
});

it('makes even parts where no pause is better than another', () => {
  expect(breaths(words(62))).toEqual([words(31), words(31)]);
});

it('divides Chinese at its commas, within 120 characters', () => {
  const clause = '今天天气很好'.repeat(12);
  expect(breaths(`${clause}，${clause}。`, 'zh')).toEqual([`${clause}，`, `${clause}。`]);
});

it('cuts an endless word between characters and loses none', () => {
  const word = `a${'𐐨'.repeat(400)}`;
  expect(breaths(word).join('')).toBe(word);
  for (const part of breaths(word)) expect(part).toMatch(/^\p{L}+$/u);
});
