/**
 * Whether a Piper model card's Training section names this base.
 * Copies from before a voice was retrained have the same file name, but descend from research-only recordings.
 */
export function isTrainedFrom(card: string, base: string): boolean {
  const [, training = ''] = card.toLowerCase().split(/^#+\s*training\b/m);
  return training.includes(base) && !/fine-?tuned from u\.s\. english (lessac|ryan)/.test(training);
}
