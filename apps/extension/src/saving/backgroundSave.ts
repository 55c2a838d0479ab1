import { browser } from 'wxt/browser';
import { save, type SaveOutcome, type SaveTarget } from './save';

/** A popup ends at the first click outside it, so the background worker does the saving. */
export function saveInBackground(target: SaveTarget): Promise<SaveOutcome> {
  return browser.runtime.sendMessage<SaveTarget, SaveOutcome>(target);
}

export function answerSaveRequests(): void {
  browser.runtime.onMessage.addListener((target: SaveTarget, _sender, reply) => {
    void save(target).then(reply);
    // Tells the browser that the reply comes later.
    return true;
  });
}
