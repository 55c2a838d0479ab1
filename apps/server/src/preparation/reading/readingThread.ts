import { createContext, Script } from 'node:vm';
import { Refusal, type ErrorCode, type Obstacle } from '@earmark/contract';
import { appendPage } from '../../extraction/fetching/joinPages';
import { readPosted, surveyPage } from '../../extraction/fetching/surveyPage';
import type { ReadPage } from '../../extraction/readPage';
import { writeSsml } from '../../narration/writeSsml';

export type NarratedPage = ReadPage & { ssml: string };

const narrate = (page: ReadPage): NarratedPage => ({ ...page, ssml: writeSsml(page) });

const steps = { surveyPage, readPosted, appendPage, narrate, wake: (): void => undefined };

export type StepName = keyof typeof steps;
export type StepInput<Name extends StepName> = Parameters<(typeof steps)[Name]>[0];
export type StepResult<Name extends StepName> = ReturnType<(typeof steps)[Name]>;

export interface ReadingTask {
  step: StepName;
  input: unknown;
  deadlineMs: number;
}

/** An error loses its class between threads, so a refusal travels as its code. */
export type ReadingOutcome = { result: unknown } | { refused: ErrorCode; obstacle?: Obstacle };

// A script's timeout interrupts synchronous work and leaves the thread alive for the next page.
const timedCall = new Script('work()');
const context = createContext();

export default function runInTime({ step, input, deadlineMs }: ReadingTask): ReadingOutcome {
  context.work = () => steps[step](input as never);
  try {
    return { result: timedCall.runInContext(context, { timeout: deadlineMs }) };
  } catch (error) {
    if (error instanceof Refusal) return { refused: error.code, obstacle: error.obstacle };
    if ((error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT')
      return { refused: 'PAGE_TOO_COMPLEX' };
    throw error;
  } finally {
    delete context.work;
  }
}

// Patterns and hot loops are compiled on first use, which no listener should wait for.
const rehearsal =
  '<p class="text">The reader’s <b>first</b> page is <a href="/">this one</a>, read 1 time.</p><p>Nobody hears it.</p>';
const bytes = Buffer.from(`<title>Test</title><h1>Test</h1>${rehearsal.repeat(200)}`);
const survey = surveyPage({ fetched: { url: 'https://example.com/', bytes, charset: 'utf-8' }, isReload: false });
if ('article' in survey) narrate(survey.article);
