import { Refusal } from '@earmark/contract';
import { browser } from 'wxt/browser';
import { callServer } from './api';
import { formerSessions, type FormerSession } from './stored';

const RETRY_MINUTES = 1;

function tellServer(former: FormerSession): Promise<boolean> {
  return callServer('DELETE', '/auth/session', { former }).then(
    () => true,
    (error: unknown) => error instanceof Refusal && error.code === 'UNAUTHORIZED',
  );
}

/** Ends the sessions that this browser has left, each on its own server: now, or else with the next connection. */
export async function endFormerSessions(): Promise<void> {
  const unended = await formerSessions.getValue();
  if (unended.length === 0) return;
  // Set first, because the popup or the worker may be stopped before an answer comes.
  await browser.alarms.create('end-former-sessions', { delayInMinutes: RETRY_MINUTES });
  const ended = await Promise.all(unended.map(async (former) => (await tellServer(former)) && former.token));
  await formerSessions.setValue((await formerSessions.getValue()).filter(({ token }) => !ended.includes(token)));
}

/** For the background worker. A restart or an update may clear the alarm. */
export function keepEndingFormerSessions(): void {
  const retry = (): void => void endFormerSessions();
  browser.alarms.onAlarm.addListener(retry);
  browser.runtime.onStartup.addListener(retry);
  browser.runtime.onInstalled.addListener(retry);
}
