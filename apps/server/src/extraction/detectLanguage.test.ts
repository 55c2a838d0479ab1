import { describe, expect, it } from 'vitest';
import { detectLanguage } from './detectLanguage';
import { parsePage } from './page/parsePage';
import { readPage } from './readPage';
import { first, obstacle, page, refusal, URL_OF_PAGE } from './test/pages';

const french =
  'Le nouveau pont a ouvert samedi, et les enfants du village ont été les premiers à traverser la rivière. ';
const catalan =
  'El pont nou es va obrir dissabte, i els nens del poble van ser els primers a travessar el riu amb els seus pares. ';

describe('the language', () => {
  it.each([
    ['fr', french],
    ['en', first.toUpperCase()],
    ['da', 'Den nye bro blev åbnet i lørdags, og børnene fra landsbyen var nogle af de første, der gik over åen.'],
    ['no', 'Den nye broen ble åpnet på lørdag, og barna fra bygda var noen av de første som gikk over elva.'],
    ['no', 'Den nye brua vart opna på laurdag, og borna frå bygda var nokre av dei første som gjekk over elva.'],
    ['is', 'Nýja brúin var opnuð á laugardaginn og börnin í þorpinu voru þau fyrstu sem gengu yfir ána.'],
    ['id', 'Jembatan baru itu dibuka pada hari Sabtu karena pemerintah ingin anak-anak bisa berjalan kaki ke sekolah.'],
    ['sk', 'Nový most otvorili v sobotu a deti z dediny boli prvé, ktoré prešli cez rieku.'],
    ['uk', 'Новий міст відкрили в суботу, і сільські діти першими перейшли через річку.'],
    ['zh', '新橋在星期六開通了，村裡的孩子們是最先走過這條河的人。'],
    ['ja', '新しい橋は土曜日に開通し、村の子どもたちが最初に川を渡りました。'],
  ])('is %s for “%s”', (language, text) => {
    expect(detectLanguage(text)).toBe(language);
  });

  it.each([
    ['ca', catalan],
    ['bg', 'Новият мост беше открит в събота и децата от селото първи преминаха през реката.'],
    ['fo', 'Nýggja brúgvin varð latin upp leygardagin, og børnini í bygdini vóru tey fyrstu, ið gingu um ánna.'],
    ['ms', 'Jambatan baharu itu dibuka pada hari Sabtu kerana kerajaan mahu kanak-kanak berjalan kaki ke sekolah.'],
    ['fa', 'پل جدید روز شنبه باز شد و بچه‌های روستا نخستین کسانی بودند که از رودخانه گذشتند.'],
  ])('is refused as %s, and not taken for a supported neighbour', (tag, text) => {
    expect(() => detectLanguage(text)).toThrow(obstacle('language', tag));
  });

  it('follows most of the text, not its opening or what the page declares', () => {
    const html = page(`<p>${first.repeat(10)}</p><p>${french.repeat(100)}</p>`);
    expect(readPage(parsePage(html), URL_OF_PAGE).language).toBe('fr');
  });

  it('fails the page when it has no voice', () => {
    expect(() => readPage(parsePage(page(`<p>${catalan.repeat(4)}`)), URL_OF_PAGE)).toThrow(
      refusal('UNSUPPORTED_LANGUAGE'),
    );
  });
});
