const speaksFor = [
  /belief|wording|naming/i,
  /^(?:hunch|shareIn\w+|unlinkedSize|withinSpine|endsSentence|storyHasHeadline)$/,
  /^in(?:DeclaredBody|ParagraphTag|Body|Main|:standfirst|:keyPoints|:recipe|:body)$/,
];
const speaksAgainst = [
  /^says:|^in:(?!transcript|folds|article|main|header)/,
  /^linked|^names|(?:Cues?|Clutter|Linked|HasInput)$/,
  /^(?:isByline|hasDate|hasHandle|hasAddress|separators|small|setLikeCaption)$/,
  /^(?:isAboveHeadline|inHidden|inComments|wrappers|stepsToSpine)$/,
];

/** Which way a feature may move a belief: 1, -1, or 0 for either. It keeps the trees from learning a few pages' quirks. */
export function directionOf(feature: string): number {
  const matches = (pattern: RegExp): boolean => pattern.test(feature);
  return speaksFor.some(matches) ? 1 : -Number(speaksAgainst.some(matches));
}
