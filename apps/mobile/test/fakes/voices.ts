import { answer, ORIGIN } from './server';

export const voice = (name, details = {}) => {
  const id = details.id ?? name.toLowerCase();
  return {
    ...{ id, name, language: 'en', accent: null, gender: 'female', quality: 'standard', engine: 'piper' },
    ...{ licence: 'CC0', credit: 'A speech corpus', premium: false, locked: false, chosen: false },
    ...{ previewUrl: `${ORIGIN}/previews/${id}`, ...details },
  };
};

/** Teaches the fake server these voices, the choice of defaults, and re-voicing. */
export function offerVoices(server, voices) {
  const choices = new Map(voices.filter(({ chosen }) => chosen).map((one) => [one.language, one]));
  const defaultOf = (language) =>
    choices.get(language) ??
    voices.find((one) => one.language === language && one.gender === server.account.voiceGender);

  Object.assign(server.routes, {
    'GET /voices': () => answer({ voices: voices.map((one) => ({ ...one, chosen: one === defaultOf(one.language) })) }),
    'PUT /account/voice'({ body }) {
      const chosen = voices.find(({ id }) => id === body.voiceId);
      choices.set(chosen.language, chosen);
      return answer(server.account);
    },
    'POST /revoicing/quote'({ body }) {
      const due = server
        .live()
        .filter(({ id, language, audio }) => body.articleIds.includes(id) && audio.voiceId !== defaultOf(language).id);
      const orders = due.map(({ id, language }) => ({ articleId: id, voiceId: defaultOf(language).id }));
      return answer({ orders, minutes: due.reduce((sum, { estMinutes }) => sum + estMinutes, 0), unaffordable: 0 });
    },
    'POST /revoicing': () => answer('', 204),
  });
}
