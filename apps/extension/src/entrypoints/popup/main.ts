import { browser } from 'wxt/browser';
import { signOut } from '../../account';
import { element } from '../../popup/elements';
import { reports, showReport } from '../../popup/report';
import { showSignIn } from '../../popup/signInSteps';
import { saveInBackground } from '../../saving/backgroundSave';
import type { SaveTarget } from '../../saving/save';
import { untilRead } from '../../saving/untilRead';
import { chosenLink, session } from '../../stored';

type NamedTarget = SaveTarget & { name: string };

async function findTarget(): Promise<NamedTarget> {
  const link = await chosenLink.getValue();
  if (link) {
    await chosenLink.removeValue();
    return { url: link, name: link };
  }
  const [tab] = await browser.tabs.query({ active: true, currentWindow: true });
  return { url: tab?.url ?? '', tabId: tab?.id, name: tab?.title ?? '' };
}

async function saveAndReport(target: NamedTarget): Promise<void> {
  showReport({ ...reports.saving, detail: target.name });
  const outcome = await saveInBackground(target);
  if (outcome.kind === 'signedOut') return askToSignIn(target, 'You were signed out. Sign in to save this page.');
  if (!('article' in outcome)) {
    const report = 'reason' in outcome ? { ...reports[outcome.kind], detail: outcome.reason } : reports[outcome.kind];
    return showReport(report, () => void saveAndReport(target));
  }

  showReport({ ...reports[outcome.kind], detail: target.name });
  // The save stands even if the connection now drops.
  const { error, advice, id } = await untilRead(outcome.article).catch(() => outcome.article);
  if (error) showReport({ ...reports.unplayable, detail: advice ? `${error}. ${advice}` : error });
  else if (id !== outcome.article.id) showReport({ ...reports.alreadySaved, detail: target.name });
}

function askToSignIn(target: NamedTarget, notice?: string): Promise<void> {
  // The open tab may now be the mailbox that the code came to, so nothing is saved without another click.
  const offerToSave = (): void =>
    showReport({ ...reports.signedIn, detail: target.name }, () => void saveAndReport(target));
  return showSignIn(offerToSave, notice);
}

function showAccount(signedIn: { email: string } | null): void {
  element('#account').textContent = signedIn?.email ?? '';
}

async function start(): Promise<void> {
  const [target, signedIn] = await Promise.all([findTarget(), session.getValue()]);
  showAccount(signedIn);
  session.watch(showAccount);
  element('#sign-out').onclick = () => void signOut().then(() => askToSignIn(target));
  await (signedIn ? saveAndReport(target) : askToSignIn(target));
}

void start();
