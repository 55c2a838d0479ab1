import { languages } from '@earmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitSentences } from './splitSentences';

/** Puts "|" where sentences meet, so each case can be written as its own answer. */
function marked(answer, language) {
  const text = answer.replaceAll('|', '');
  const sentences = splitSentences(text, language);
  return sentences.map(({ to }, index) => text.slice(sentences[index - 1]?.to ?? 0, to)).join('|');
}

describe('English sentences', () => {
  it.each([
    'Dr. Okafor met Sen. Lind in St. Louis.| They talked.',
    'The U.S. Senate met at 5 p.m. Tuesday.| It rose late.',
    'She moved to the U.S.| The move was hard.',
    'J. R. R. Tolkien wrote it.| Was it long?| Yes!',
    'So do I.| Tom takes vitamin C.| Doctors agree.',
    'It was Jan. 5 and No. 10 was silent.| I said no.| Nobody left.',
    'It grew 3.5 times.| 40 people came.',
    '“Stop.| Go home,” he said.| “Why?” she asked.| “Because.”| Then silence.',
    'Wait... what happened?| (Nobody knows.)| iPhones rang.',
    'Acme Inc. Chief Executive Ana Ruiz spoke.| He is a sales rep.| Buyers like him.',
    '1. Heat the oil.| Add spices, e.g. Aleppo pepper.',
    'Read example.com/a?b=1 today.| It helps.',
    'The rain came down|\nThe river rose',
    'We won!| The final is next. 🎉',
  ])('%s', (answer) => expect(marked(answer, 'en')).toBe(answer));
});

describe('sentences in the other languages', () => {
  const answers = {
    ar: 'هل وصل د. أحمد؟| نعم وصل.| شكرا',
    cs: 'Dne 5. května přišel např. Ing. Novák.| Pak odešel.',
    da: 'Hun så bl.a. Odense den 3. maj.| Hr. Holm kom også.',
    de: 'Das gilt z. B. Anfang Mai bzw. Ende Juni.| Im 19. Jahrhundert war es anders.| Es war 1990.| „Gut.“| Ende.',
    el: 'Ήρθε ο κ. Παπάς;| Ναι, ήρθε.',
    es: '¿Vino la Sra. Gil de EE. UU. ayer?| ¡Sí!| Vino.',
    fi: 'Hän kävi mm. Turussa 6. joulukuuta.| Sitten satoi.',
    fr: 'M. Dupont a dit : « Oui. »| Vraiment\u00a0?| Oui.',
    hi: 'डॉ. शर्मा आए।| वह गए।',
    hu: 'Dr. Kiss 2020. május 3-án jött, pl. Győrből.| Maradt.',
    id: 'Ia tinggal di Jl. Merdeka.| Rumahnya besar.',
    is: 'Sr. Jón kom 17. júní.| Hann fór.',
    it: 'Il dott. Rossi è qui.| Aspetta.',
    ja: '「元気？」と聞いた。|はい！|そうです。',
    ko: '비가 왔다.| 3.5도였다.| 추웠나요?',
    nl: 'Dhr. Bakker woont in o.a. Delft.| Hij fietst.',
    no: 'Hun så f.eks. Bergen 17. mai.| Det regnet.',
    pl: 'Mieszka przy ul. Długiej, m.in. Anna też.| To blisko.',
    pt: 'O Sr. Silva chegou.| Saiu cedo.',
    ro: 'Locuiește pe str. Florilor.| Este aproape.',
    ru: 'А. С. Пушкин жил в г. Москве.| — Да! — сказал он.',
    sk: 'Prišiel napr. Mgr. Kováč.| Potom odišiel.',
    sv: 'Hon såg t.ex. Lund.| Det regnade.',
    tr: 'Doç. Dr. Kaya 2. Dünya Savaşı üzerine yazdı.| Okuduk.',
    uk: 'Він живе на вул. Зеленій у м. Києві.| Це близько.',
    vi: 'Cô sống ở TP. Huế.| Trời mưa.',
    zh: '他说：“好。”|你来吗？|来！',
  };

  it.each(languages.filter((language) => language !== 'en'))('%s', (language) => {
    expect(marked(answers[language], language)).toBe(answers[language]);
  });
});

it('covers every character but the spaces between sentences, in order, whatever the text', () => {
  const piece = fc.constantFrom('Dr', 'word', 'Word', '7', '字', '😀', '.', '. ', '? ', '。', '”', '(', ' ', '\n', '…');
  fc.assert(
    fc.property(fc.array(piece, { size: 'medium' }), fc.constantFrom(...languages), (pieces, language) => {
      const text = `${pieces.join('')}x`;
      const sentences = splitSentences(text, language).map(({ from, to }) => text.slice(from, to));

      expect(sentences.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      for (const sentence of sentences) expect(sentence).toMatch(/^(?!\s).*[\p{L}\p{N}].*(?<!\s)$/su);
    }),
    { seed: 3, numRuns: 400 },
  );
});
