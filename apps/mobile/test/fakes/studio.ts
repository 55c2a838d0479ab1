import { randomUUID } from 'node:crypto';
import { MAX_WAIT_SEC } from '@earmark/contract';
import { answer, ORIGIN, refusal, SOUND } from './server';
import { offerVoices, voice } from './voices';

const SENTENCES = 60;
const PAUSE_SEC = 0.5;
/** Each sentence is its own paragraph, and with its pause takes this long. */
const sentenceSec = { linda: 10, john: 12, heart: 9, 'espeak-en-female': 10 };

const blocks = Array.from({ length: SENTENCES }, (_, index) => ({
  kind: 'paragraph',
  text: `This is sentence ${index}.`,
  bold: [],
}));

const sentences = blocks.map(({ text }, block) => ({ block, from: 0, to: text.length }));

const voices = [
  voice('Linda', { accent: 'American' }),
  voice('John', { accent: 'American', gender: 'male' }),
  voice('Heart', { accent: 'American', quality: 'high', engine: 'kokoro', premium: true, locked: true }),
  voice('Ingrid', { language: 'no' }),
];

/** Teaches the fake server about voices, and about audio that grows when a test says so. */
export function openStudio(server) {
  const audios = new Map();
  let heldAnswers = [];
  let signatures = 0;

  const streamUrl = ({ id, voiceId }, sentence) => `${ORIGIN}/${voiceId}/from-${sentence}.m3u8?audio=${id}`;
  const isComplete = ({ spoken }) => spoken.every(Boolean);
  const unbrokenFrom = ({ spoken }, sentence) => [...spoken, false].indexOf(false, sentence) - sentence;

  function view(audio) {
    const { id, articleId, voiceId, pace, spoken } = audio;
    const complete = isComplete(audio);
    return {
      ...{ id, articleId, voiceId, complete, bytes: SOUND.join('').length, pace: complete ? null : pace },
      durationSec: spoken.filter(Boolean).length * sentenceSec[voiceId],
      expectedSec: SENTENCES * sentenceSec[voiceId],
      streamUrl: spoken[0] ? streamUrl(audio, 0) : null,
      fileUrl: complete ? `${ORIGIN}/file?voice=${voiceId}&audio=${id}&signature=${(signatures += 1)}` : null,
    };
  }

  function timings(audio) {
    const lengthSec = sentenceSec[audio.voiceId];
    return sentences.slice(0, unbrokenFrom(audio, 0)).map((place, index) => {
      return { ...place, startSec: index * lengthSec, endSec: (index + 1) * lengthSec - PAUSE_SEC };
    });
  }

  function soundSource(audio, sentence) {
    const lengthSec = sentenceSec[audio.voiceId];
    const news = { audio: view(audio), lengthsSec: audio.spoken.map((spoken) => (spoken ? lengthSec : null)) };
    if (isComplete(audio)) return { ...news, url: news.audio.fileUrl, startSec: sentence * lengthSec };
    return { ...news, url: audio.spoken[sentence] ? streamUrl(audio, sentence) : null, startSec: 0 };
  }

  function publish(audio, upTo = 0, from = 0) {
    audio.spoken.fill(true, from, upTo);
    audios.set(audio.id, audio);
    heldAnswers.forEach((release) => release());
    heldAnswers = [];
    return server.change(audio.articleId, { audio: view(audio), state: isComplete(audio) ? 'ready' : 'synthesizing' });
  }

  const articleOf = (id) => server.live().find((article) => article.id === id);
  const currentAudio = ({ id }) => audios.get(articleOf(id).audio?.id) ?? newAudio(id);
  const audiosOf = (id) => [...audios.values()].filter(({ articleId }) => articleId === id);
  const newAudio = (articleId, voiceId = 'linda') => ({
    ...{ id: randomUUID(), articleId, voiceId, pace: studio.pace },
    spoken: sentences.map(() => false),
  });

  offerVoices(server, voices);
  Object.assign(server.routes, {
    'GET /articles/:id': ({ id }) => {
      const spokenVoiceIds = audiosOf(id).map(({ voiceId }) => voiceId);
      const text = { text: '', blocks, sentences, audios: audiosOf(id).map(view), spokenVoiceIds };
      return articleOf(id) ? answer({ ...articleOf(id), ...text }) : refusal('NOT_FOUND');
    },
    'GET /articles/:id/audio': ({ id }) => answer({ audios: audiosOf(id).map(view) }),
    'POST /articles/:id/audio'({ id, body: { voiceId, makeDefault = true } }) {
      if (makeDefault) server.routes['PUT /account/voice']({ body: { voiceId } });
      return answer(publish(audiosOf(id).find((audio) => audio.voiceId === voiceId) ?? newAudio(id, voiceId)).audio);
    },
    'GET /audio/:id': ({ id }) =>
      audios.has(id) ? answer({ ...view(audios.get(id)), sentences: timings(audios.get(id)) }) : refusal('NOT_FOUND'),
    async 'PUT /audio/:id/listener'({ id, body: { sentence } }) {
      if (audios.get(id)?.spoken[sentence] === false) {
        await new Promise((release) => heldAnswers.push(release) && setTimeout(release, MAX_WAIT_SEC * 1000));
      }
      return audios.has(id) ? answer(soundSource(audios.get(id), sentence)) : refusal('NOT_FOUND');
    },
  });

  const studio = {
    /** That of audio ordered from now on. */
    pace: 20,
    /** `spoken` counts sentences; all of them by default. */
    add: (title, { spoken = SENTENCES, pace = 20, voiceId = 'linda', ...fields } = {}) =>
      publish({ ...newAudio(server.add(title, fields).id, voiceId), pace }, spoken),
    speak: (article, upTo = SENTENCES, from = 0) => publish(currentAudio(article), upTo, from),
    failNewVoice(article) {
      audios.delete(currentAudio(article).id);
      publish(audiosOf(article.id)[0]);
    },
    /** What a player finds at the address of a stream or a file. */
    mediaAt(uri) {
      const audio = audios.get(/audio=([^&]+)/.exec(uri)[1]);
      const from = Number(/from-(\d+)/.exec(uri)?.[1] ?? 0);
      const count = unbrokenFrom(audio, from);
      return { lengthSec: count * sentenceSec[audio.voiceId], growing: from + count < SENTENCES };
    },
  };
  return studio;
}
