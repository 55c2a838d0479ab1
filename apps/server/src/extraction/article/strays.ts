import type { Passage } from '../page/passage';
import { isFurnitureName } from './furniture';

export function isClosingHeading({ text }: Passage): boolean {
  return /^(related|comments)/i.test(text);
}

export function isStray(passage: Passage): boolean {
  return passage.linkedInward > 0.8 || isFurnitureName(passage.inlineNames) || /^advertisement$/i.test(passage.text);
}
