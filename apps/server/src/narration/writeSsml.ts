import { type Language, type TextBlock, TITLE_BLOCK } from '@earmark/contract';
import { markOfPlace } from './placeMark';
import { hasWords, trimSpan } from './span';

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function writeBlock({ kind, text }: TextBlock, block: number, language: Language): string {
  const breath = ['zh', 'ja', 'ko'].includes(language) ? /.{1,120}/gu : /\S.{0,299}(?= |$)|\S{300}/gu;
  const sentences = [...new Intl.Segmenter(language, { granularity: 'sentence' }).segment(text)].flatMap(
    ({ segment, index }) => {
      const mark = markOfPlace({ block, ...trimSpan(text, { from: index, to: index + segment.length }) });
      return (
        segment
          .replace(/[\s\p{Cc}\p{Cs}\p{Cn}]+/gu, ' ')
          .trim()
          .match(breath) ?? []
      )
        .filter(hasWords)
        .map(escapeXml)
        .map((words) => `<s><mark name="${mark}"/>${kind === 'heading' ? `<emphasis>${words}</emphasis>` : words}</s>`);
    },
  );
  return `<p>${sentences.join('')}<break time="${kind === 'heading' ? 600 : 400}ms"/></p>`;
}

export function writeSsml({
  title,
  blocks,
  language,
}: {
  title: string;
  blocks: TextBlock[];
  language: Language;
}): string {
  const chunks = [
    writeBlock({ kind: 'heading', text: title, bold: [] }, TITLE_BLOCK, language),
    ...blocks.map((block, index) => writeBlock(block, index, language)),
  ];
  return `<speak version="1.1" xmlns="http://www.w3.org/2001/10/synthesis" xml:lang="${language}">${chunks.join('\n')}</speak>`;
}
