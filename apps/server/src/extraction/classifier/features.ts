import type { Passage } from '../page/passage';
import { contextEvidence, type Opinion } from './contextEvidence';
import { allCues } from './cues';
import { placeOf } from './layout';
import { lineEvidence, type Evidence } from './lineEvidence';
import { allRoles } from './roles';
import type { Survey } from './survey';

/** Turns the evidence on a passage into the row of numbers that the trees read. */
type FeatureReader = (passage: Passage) => number[];

function append(row: number[], groups: Evidence[]): number[] {
  for (const group of groups) for (const name in group) row.push(+(group[name] ?? 0));
  return row;
}

function appendBits(row: number[], set: number, count: number): number[] {
  for (let bit = 0; bit < count; bit += 1) row.push((set >> bit) & 1);
  return row;
}

/** What a passage shows by itself is gathered once, and serves the reader of every pass. */
export function featureReaders(survey: Survey): (opinion: Opinion) => FeatureReader {
  const lineOf = lineEvidence(survey);
  const lines = new Map<Passage, number[]>();
  return (opinion) => {
    const contextOf = contextEvidence(survey, opinion);
    return (passage) => {
      const { index, region } = passage;
      const line =
        lines.get(passage) ?? appendBits(append([], lineOf(passage)), survey.cues[index] ?? 0, allCues.length);
      lines.set(passage, line);
      const roles = placeOf(opinion.layout, region).nearRoles | (survey.inlineRoles[index] ?? 0);
      return appendBits(append(line.slice(), contextOf(passage)), roles, allRoles.length);
    };
  };
}

/** What each number of a row measures. Any page with text gives the same names. */
export function featureNames(survey: Survey): string[] {
  const contextOf = contextEvidence(survey, {
    beliefs: survey.hunches,
    layout: survey.roughLayout,
    wording: [],
    naming: [],
  });
  return survey.passages
    .slice(0, 1)
    .flatMap((passage) => [
      ...lineEvidence(survey)(passage).flatMap(Object.keys),
      ...allCues.map((cue) => `says:${cue}`),
      ...contextOf(passage).flatMap(Object.keys),
      ...allRoles.map((role) => `in:${role}`),
    ]);
}
