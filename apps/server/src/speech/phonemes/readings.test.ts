import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { kokoroSounds } from '../engines/kokoro/kokoroSounds';
import { readChinese } from './chinese';
import { readJapanese } from './japanese';

describe('Chinese', () => {
  it.each([
    ['银行很重要', 'yin2 hang2 hen3 zhong4 yao4'],
    ['銀行很重要', 'yin2 hang2 hen3 zhong4 yao4'],
    ['重新旅行', 'chong2 xin1 lv3 xing2'],
    ['😀我的a3', '😀 wo3 de5 a3'],
  ])('%s is read %s', async (text, reading) => {
    const words = await readChinese(text);
    const spelt = words.flatMap(
      (word) => word.syllables?.map(({ initial, final, tone }) => initial + final + tone) ?? word.text,
    );
    expect(spelt.join(' ')).toBe(reading);
  });
});

describe('Japanese', () => {
  it.each([
    ['私は東京へ行きました。', 'ワタシ ワ トーキョー エ イキマシタ 。'],
    ['三月一日', 'サンガツ ツイタチ'],
    ['九月十四日', 'クガツ ジューヨッカ'],
    ['一人と四人', 'ヒトリ ト ヨニン'],
    ['三千六百十三円', 'サンゼンロッピャクジューサンエン'],
    ['百八十', 'ヒャクハチジュー'],
    ['九時十分', 'クジ ジュップン'],
    ['一本', 'イッポン'],
    ['𠮟る', 'シカル'],
    ['髙橋が補塡', 'タカハシ ガ ホテン'],
    ['爆誕', 'バク タン'],
    ['𩸽', 'Hokke'],
  ])('%s is read %s', async (text, reading) => {
    expect((await readJapanese(text)).join(' ')).toBe(reading);
  });

  it('gives a kanji that is in no known word a word of its own, in Latin letters', async () => {
    expect(await readJapanese('檸爆')).toEqual([expect.stringMatching(/^[a-z]+$/i), 'バク']);
  });
});

describe("Kokoro's alphabet", () => {
  it.each([
    ['en-us', 'Hello, cheap water bottle!', 'həlˈO, ʧˈip wˈɔTəɹ bˈɑTᵊl!'],
    ['en-us', 'nutshell', 'nˈʌtʃɛl'],
    ['en', 'Go there', 'ɡˌQ ðˈɛː'],
    ['it', 'Ciao', 'ʧˈao'],
    ['zh', '你好，这是文章。', 'ni↓xau↓, ꭧɤ↘ ʂɨ↘ wə↗nꭧa→ŋ.'],
    ['zh', '去用Apple', 'ʨʰy↘ jʊ↘ŋ ˈæpᵊl'],
    ['ja', '新聞を読む。', 'ɕimbɯɴ o jomɯ.'],
    ['ja', 'ウェブ、ティー、キャッチ', 'βebɯ, tʲiː, kʲaʔʨi'],
  ])('spells %s "%s" as %s', async (dialect, text, sounds) => {
    expect(await kokoroSounds(text, dialect)).toBe(sounds);
  });

  it.each(['zh', 'ja'])('leaves no character of %s text unread', async (dialect) => {
    const character = fc.oneof(
      fc.integer({ min: 0x3041, max: 0x30f6 }),
      fc.integer({ min: 0x4e00, max: 0x9fa5 }),
      fc.nat(0xffff),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(character, { maxLength: 60 }), async (codes) => {
        expect(await kokoroSounds(String.fromCharCode(...codes), dialect)).not.toMatch(/[ぁ-ゖァ-ヶ\p{Script=Han}]/u);
      }),
      { seed: 1 },
    );
  });
});
