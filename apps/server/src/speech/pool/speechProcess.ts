import { constants, getPriority, setPriority } from 'node:os';
import { loadEngine } from '../engines/loadEngine';
import { takeTurn } from '../engines/turns';
import { encodeClip } from '../sound/encodeClip';
import { speakRuns } from '../sound/speakRuns';
import { LoadedEngines } from './loadedEngines';
import type { Command, Outcome, Reply, SpeechRequest } from './messages';

const engines = new LoadedEngines(loadEngine);
const cancellers = new Map<number, AbortController>();

async function speak(id: number, { recipe, runs, silences }: SpeechRequest, signal: AbortSignal): Promise<Outcome> {
  try {
    const { result, busySec } = await engines.use(recipe, (engine) =>
      takeTurn({ id, signal }, async () => encodeClip(await speakRuns(engine, runs, recipe), silences)),
    );
    return { spoken: { ...result, busySec } };
  } catch (error) {
    return { failure: String(error) };
  }
}

async function answer(id: number, request: SpeechRequest): Promise<void> {
  const canceller = new AbortController();
  cancellers.set(id, canceller);
  const outcome = await speak(id, request, canceller.signal);
  cancellers.delete(id);
  const reply: Reply = { id, outcome, loadedModels: engines.models, memoryBytes: process.memoryUsage.rss() };
  process.send?.(reply, (parentGone: Error | null) => parentGone && process.exit());
}

process.on('message', (command: Command) => {
  if (command.type === 'speak') void answer(command.id, command.request);
  else if (command.type === 'cancel') cancellers.get(command.id)?.abort();
  else void engines.unload(command.model);
});

// Ctrl-C and service managers signal the whole group. The server drains first, and this process ends with it.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', () => process.exit());

// The API stays quick while every core speaks.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
