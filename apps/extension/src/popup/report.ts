import { element, showView } from './elements';

const EXCLAMATION = 'M12 6v7.5M12 18v.01';

const iconOfTone = {
  busy: 'M12 4a8 8 0 1 1-8 8',
  positive: 'M5 12.8l4.6 4.6L19 7',
  caution: EXCLAMATION,
  critical: EXCLAMATION,
};

interface Report {
  tone: keyof typeof iconOfTone;
  title: string;
  detail?: string;
  action?: string;
}

export const reports = {
  signedIn: { tone: 'positive', title: "You're signed in", action: 'Save this page' },
  saving: { tone: 'busy', title: 'Saving…' },
  saved: { tone: 'positive', title: 'Saved to playlist' },
  alreadySaved: { tone: 'positive', title: 'Already in your playlist' },
  unplayable: { tone: 'caution', title: "Saved, but it can't be played" },
  playlistFull: {
    tone: 'caution',
    title: 'Playlist full',
    detail: 'Delete an article or upgrade in the Earmark app.',
    action: 'Try again',
  },
  unreachable: {
    tone: 'caution',
    title: "Couldn't reach Earmark",
    detail: 'Check your connection, then try again.',
    action: 'Try again',
  },
  unsavable: { tone: 'critical', title: "This page can't be saved" },
  failed: { tone: 'critical', title: 'Not saved', action: 'Try again' },
} satisfies Record<string, Report>;

export function showReport({ tone, title, detail = '', action = '' }: Report, onAction?: () => void): void {
  element('#report').dataset.tone = tone;
  element('#report-icon').setAttribute('d', iconOfTone[tone]);
  element('#report-title').textContent = title;
  element('#report-detail').textContent = detail;
  Object.assign(element('#report-action'), { textContent: action, hidden: !action, onclick: onAction });
  showView('#report');
}
