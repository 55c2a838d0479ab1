export const MAX_ADDRESS_LENGTH = 4096;
const MAX_SEARCHED_CHARACTERS = 100_000;

// Spaces, quotes and the punctuation that only prose has end an address.
const addressRun = /[^\s<>"`|“”„«»…—「」『』【】（）。，、！？：；،؛؟।]+/g;
// An emoji is part of an address only where a word of it could begin.
const gluedEmoji = /(?<![-_=]|\/wiki\/)[\p{Extended_Pictographic}\p{Regional_Indicator}★☆♪]/gu;
// Chinese, Japanese, Korean and Thai go on after an address without a space.
const gluedWords = /^(?!.*\/wiki\/)([!-~]*[a-z\d])(?:’s\b|[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]).*/i;
const mistypedScheme = /^(?:https?:\/\/(?=https?:))?h?tt?p(s?)(?:[:;][/\\]+|\/\/)\s*/i;
const pastedTwice = /^(https?:\S{4,4096})\1$/;
const invisibleMarks = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const bareHost =
  /^(?:(?:[\p{L}\p{M}\p{N}-]{1,63}\.){1,10}\p{L}[\p{L}\p{M}\p{N}-]{1,62}|(?<local>localhost|(?:\d{1,3}\.){3}\d{1,3}))(?::\d+)?(?<rest>[/?#]|$)/iu;
const openers: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

/** Cuts at the first bracket that the address did not open, and drops the punctuation of the sentence around it. */
function trimProse(text: string): string {
  const run = text.replace(gluedWords, '$1');
  const open: string[] = [];
  let end = 0;
  for (; end < run.length; end += 1) {
    const character = run.charAt(end);
    if ('([{'.includes(character)) open.push(character);
    else if (character in openers && open.pop() !== openers[character]) break;
  }
  while (end > 0 && ".,;:!?'’…*".includes(run.charAt(end - 1))) end -= 1;
  return run.slice(0, end);
}

interface Candidate {
  address: string;
  /** 0 has a scheme, 1 a path or "www", 2 could also be a word such as "Node.js". */
  doubt: number;
}

function withScheme(text: string): Candidate | undefined {
  if (/^https?:\/\//i.test(text)) return { address: text, doubt: 0 };
  const host = bareHost.exec(text)?.groups;
  if (!host) return undefined;
  return { address: `${host.local ? 'http' : 'https'}://${text}`, doubt: host.rest || /^www\./i.test(text) ? 1 : 2 };
}

/** An address at the start of a run comes first, since its path may hold another, as an archive's does. */
function toCandidate(run: string): Candidate | undefined {
  const fromScheme = /https?:\/\/.*/i.exec(run)?.[0] ?? '';
  return withScheme(trimProse(run.replace(/^[([{'‘]+/, ''))) ?? withScheme(trimProse(fromScheme));
}

function toHref(address: string): string | undefined {
  try {
    const { href } = new URL(address.replaceAll('&amp;', '&'));
    return href.length <= MAX_ADDRESS_LENGTH ? href : undefined;
  } catch {
    return undefined;
  }
}

/** The first web address in typed or shared text, with its scheme. */
export function findWebAddress(text: string): string | undefined {
  const visible = text
    .slice(0, MAX_SEARCHED_CHARACTERS)
    .replace(invisibleMarks, '')
    .replace(gluedEmoji, ' ')
    .trim()
    .replace(mistypedScheme, 'http$1://')
    .replace(pastedTwice, '$1');
  // With no sentence around it, a path's punctuation is its own, as in /wiki/Washington,_D.C.
  const whole = !/[\s<>"]/.test(visible) && /[^/:]\//.test(visible) ? withScheme(visible) : undefined;
  if (whole) return toHref(whole.address);

  const runs = visible.match(addressRun) ?? [];
  return runs
    .flatMap((run) => toCandidate(run) ?? [])
    .filter(({ doubt }) => doubt < 2 || runs.length === 1)
    .sort((first, second) => first.doubt - second.doubt)
    .map(({ address }) => toHref(address))
    .find((href) => href !== undefined);
}

/** The host as people say it, for items whose page names no site. */
export function siteOf(address: string): string {
  return new URL(address).hostname.replace(/^www\./, '');
}
