import { randomUUID } from 'node:crypto';
import { answer, ORIGIN, refusal, SOUND } from './server';

const SENTENCES = 60;
const PAUSE_SEC = 0.5;
/** Each sentence is its own paragraph, and with its pause takes this long. */
const sentenceSec = { linda: 10, john: 12, heart: 9 };

const blocks = Array.from({ length: SENTENCES }, (_, index) => ({
  kind: 'paragraph',
  text: `This is sentence ${index}.`,
  bold: [],
}));

const voices = [
  { id: 'linda', name: 'Linda', gender: 'female' },
  { id: 'john', name: 'John', gender: 'male' },
  { id: 'heart', name: 'Heart', gender: 'female', quality: 'high', engine: 'kokoro', premium: true, locked: true },
  { id: 'ingrid', name: 'Ingrid', gender: 'female', language: 'no', accent: null, engine: 'espeak' },
].map((voice) => ({
  ...{ language: 'en', accent: 'American', quality: 'standard', engine: 'piper', premium: false, locked: false },
  ...{ licence: 'CC0', credit: 'Public domain', previewUrl: `${ORIGIN}/previews/${voice.id}`, ...voice },
}));

/** Teaches the fake server about voices, and about audio that grows when a test says so. */
export function openStudio(server) {
  const audios = new Map();
  let heldAnswers = [];
  let signatures = 0;
  let chosenId = 'linda';

  function view({ id, articleId, voiceId, take, pace, spoken }) {
    const complete = spoken === SENTENCES;
    return {
      ...{ id, articleId, voiceId, take, complete, bytes: SOUND.join('').length, pace: complete ? null : pace },
      durationSec: spoken * sentenceSec[voiceId],
      expectedSec: SENTENCES * sentenceSec[voiceId],
      streamUrl: spoken > 0 ? `${ORIGIN}/${voiceId}/take-${take}.m3u8` : null,
      fileUrl: complete ? `${ORIGIN}/file?voice=${voiceId}&signature=${(signatures += 1)}` : null,
    };
  }

  function timings({ voiceId, spoken }) {
    return blocks.slice(0, spoken).map(({ text }, block) => {
      const startSec = block * sentenceSec[voiceId];
      return { block, from: 0, to: text.length, startSec, endSec: startSec + sentenceSec[voiceId] - PAUSE_SEC };
    });
  }

  function publish(audio) {
    audios.set(audio.id, audio);
    heldAnswers.forEach((release) => release());
    heldAnswers = [];
    const state = audio.spoken === SENTENCES ? 'ready' : 'synthesizing';
    return server.change(audio.articleId, { audio: view(audio), state });
  }

  const articleOf = (id) => server.live().find((article) => article.id === id);
  const currentAudio = ({ id }) => audios.get(articleOf(id).audio?.id) ?? newAudio(id);
  const audiosOf = (id) => [...audios.values()].filter(({ articleId }) => articleId === id);
  const newAudio = (articleId, voiceId = 'linda') => ({
    id: randomUUID(),
    articleId,
    voiceId,
    take: 1,
    pace: 20,
    spoken: 0,
  });

  Object.assign(server.routes, {
    'GET /voices': () => answer({ voices: voices.map((voice) => ({ ...voice, chosen: voice.id === chosenId })) }),
    'PUT /account/voice': ({ body }) => (chosenId = body.voiceId) && answer(server.account),
    'GET /articles/:id': ({ id }) => {
      const spokenVoiceIds = audiosOf(id).map(({ voiceId }) => voiceId);
      return articleOf(id) ? answer({ ...articleOf(id), text: '', blocks, spokenVoiceIds }) : refusal('NOT_FOUND');
    },
    'POST /articles/:id/audio': ({ id, body: { voiceId } }) =>
      answer(publish(audiosOf(id).find((audio) => audio.voiceId === voiceId) ?? newAudio(id, voiceId)).audio),
    async 'GET /audio/:id'({ id, query }) {
      const { complete, durationSec } = audios.has(id) ? view(audios.get(id)) : { complete: true };
      if (!complete && durationSec <= Number(query.get('beyondSec') ?? -1)) {
        await new Promise((release) => heldAnswers.push(release));
      }
      const audio = audios.get(id);
      if (!audio) return refusal('NOT_FOUND');
      return answer({ ...view(audio), sentences: timings(audio).slice(Number(query.get('sentencesFrom'))) });
    },
  });

  return {
    /** `spoken` counts sentences; all of them by default. */
    add: (title, { spoken = SENTENCES, pace = 20, ...fields } = {}) =>
      publish({ ...newAudio(server.add(title, fields).id), spoken, pace }),
    speak: (article, spoken = SENTENCES) => publish({ ...currentAudio(article), spoken }),
    crash: (article) => publish({ ...currentAudio(article), take: 2, spoken: 0 }),
    failNewVoice(article) {
      audios.delete(currentAudio(article).id);
      publish(audiosOf(article.id)[0]);
    },
  };
}
