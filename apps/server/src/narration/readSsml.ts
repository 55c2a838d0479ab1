import { parseXml, XmlElement, type XmlNode, XmlText } from '@rgrove/parse-xml';
import { placeOfMark } from './placeMark';
import type { SpokenRun, Utterance } from './utterance';

function elementsIn(parent: { children: XmlNode[] }): XmlElement[] {
  return parent.children.filter((child) => child instanceof XmlElement);
}

function toRuns(node: XmlNode): SpokenRun[] {
  if (node instanceof XmlText) return [{ text: node.text, emphasised: false }];
  if (!(node instanceof XmlElement)) return [];
  if (node.name === 'phoneme') return [{ text: node.text, emphasised: false, phonemes: node.attributes.ph }];
  return node.name === 'emphasis' ? node.children.flatMap(toRuns).map((run) => ({ ...run, emphasised: true })) : [];
}

function toUtterance(sentence: XmlElement): Utterance {
  const mark = elementsIn(sentence).find(({ name }) => name === 'mark');
  return { place: placeOfMark(mark?.attributes.name ?? ''), runs: sentence.children.flatMap(toRuns), breakMs: 0 };
}

/** What a document made by `writeSsml` tells a voice to say, with its chunks concatenated. */
export function readSsml(ssml: string): Utterance[] {
  const chunks = elementsIn(parseXml(ssml)).flatMap(elementsIn);
  const utterances: Utterance[] = [];
  for (const element of chunks.flatMap(elementsIn)) {
    const previous = utterances.at(-1);
    if (element.name === 's') utterances.push(toUtterance(element));
    else if (element.name === 'break' && previous) previous.breakMs = parseInt(element.attributes.time ?? '0', 10);
  }
  return utterances;
}
