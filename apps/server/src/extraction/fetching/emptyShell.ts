import type { Refusal } from '@earmark/contract';

/** Whether a page was refused for having next to no text, rather than for keeping readers out. */
export function isEmptyShell({ obstacle }: Refusal): boolean {
  return obstacle?.kind === 'scripts' || obstacle?.kind === 'too-short';
}
