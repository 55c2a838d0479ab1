import { attribute, hasDescendant, textOf, type Element } from './dom';
import { namedAny } from './names';

const markerNames = namedAny('note-ref footnote fn fn-ref ftn cite-ref reference citation');
const marker = /^[[(]?(?:\d{1,3}(?:\s?[,–-]\s?\d{1,3})*|[a-z]|[ivx]{2,4}|[*†‡§¶#↩↑^]+\ufe0e?)[\])]?,?$/;
const takesPower = /(?:(?<!\d)\d{1,3}|\)|(?<!\p{L})(?:\p{L}|[kcmd]m|ft|mc))$/u;
const typedMarkers =
  /(?:(?<=[.,;:!?”"。，]) ?|(?<=\p{L}) (?=\S+[.,;]))(?:\[\d{1,3}(?:[,–-] ?\d{1,3})*\])+|(?<=\p{L}[.,;!?”]{1,2})[⁰¹²³⁴-⁹]+/gu;

/** Whether an element is the number or sign that points to a footnote. */
export function isNoteMarker(element: Element, names: string, textBefore: string): boolean {
  const isRaised = element.tagName === 'sup' || /vertical-align\s*:\s*super/.test(attribute(element, 'style') ?? '');
  const isNamed = markerNames.test(names);
  const pointsWithinPage = element.tagName === 'a' && /#./.test(attribute(element, 'href') ?? '');
  if (!isRaised && !isNamed && !pointsWithinPage) return false;

  const text = textOf(element).trim();
  if (/^(?:\[.{1,30}\]|[,–])$/.test(text)) return true;
  if (!marker.test(text)) return false;
  if (isNamed || hasDescendant(element, ({ tagName }) => tagName === 'a' || tagName === 'sup')) return true;
  // A linked number that stands apart, as in "see table 2", is part of its sentence.
  if (!isRaised) return !/^\w+$/.test(text) || !/\p{L}\s$/u.test(textBefore);
  // Raised letters end ordinals and abbreviations, and a raised figure after a number, unit or variable is a power.
  return /^[a-z]+$/.test(text) ? /\p{L}{3}[.,]$/u.test(textBefore) : !takesPower.test(textBefore);
}

/** Drops markers such as "[3]" that are typed beside punctuation, and leaves an index such as "rows[3]". */
export function withoutTypedMarkers(text: string): string {
  return /[[¹²³⁴-⁹]/.test(text) ? text.replace(typedMarkers, '') : text;
}
