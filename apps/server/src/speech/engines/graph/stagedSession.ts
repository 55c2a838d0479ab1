import { join } from 'node:path';
import { floatOutput, floatTensor, openSession, pick, type Session, type Tensors } from '../onnxSession';
import { stageFile, type Stage, type Windows } from './stages';

/** Input values in one window, so that what is computed from them stays in the processor's cache. */
const WINDOW_VALUES = 50_000;
/** Margins are computed twice, so a window grows until it is this many of them. */
const MARGINS_IN_WINDOW = 32;

interface OpenStage extends Stage {
  session: Session;
}

/** Each window is read with `margin` more at both sides, which makes the result the same as that of one run. */
async function runInWindows(session: Session, { margin, step = 1 }: Windows, inputs: Tensors): Promise<Tensors> {
  const [inputName = '', outputName = ''] = [...session.inputNames, ...session.outputNames];
  const signal = floatOutput(inputs, inputName);
  const [, length = 0, channels = 0] = inputs[inputName]?.dims ?? [];
  if (length < step) throw new Error('The utterance is too short for the rewritten model');
  const inSteps = (moments: number): number => step * Math.min(Math.ceil(moments / step), Math.floor(length / step));
  const longest = Math.max(WINDOW_VALUES / channels, MARGINS_IN_WINDOW * margin);
  const windows = Math.max(Math.ceil(length / longest), length % step === 0 ? 1 : 2);
  let joined: Tensors | undefined;
  for (let from = 0, to; from < length; from = to) {
    const size = inSteps(Math.min(length / windows + margin, length - from) + margin);
    const first = Math.min(Math.max(0, from - margin), length - size);
    const last = first + size;
    to = last === length ? length : last - margin;
    const window = floatTensor(signal.subarray(first * channels, last * channels), [1, size, channels]);
    const outputs = await session.run({ [inputName]: window });
    const values = floatOutput(outputs, outputName);
    const perMoment = values.length / size;
    const width = outputs[outputName]?.dims[2] ?? 1;
    joined ??= {
      [outputName]: floatTensor(new Float32Array(length * perMoment), [1, (length * perMoment) / width, width]),
    };
    floatOutput(joined, outputName).set(
      values.subarray((from - first) * perMoment, (to - first) * perMoment),
      from * perMoment,
    );
  }
  return joined ?? {};
}

function inputsOf(stages: OpenStage[]): string[] {
  return stages.flatMap(({ session }) => session.inputNames);
}

/** Runs the stages in a folder one after another, as if they were one model. */
export async function openStages(folder: string, stages: Stage[]): Promise<Session> {
  const open: OpenStage[] = await Promise.all(
    stages.map(async (stage, index) => ({ ...stage, session: await openSession(join(folder, stageFile(index))) })),
  );
  const computed = stages.flatMap(({ outputs }) => outputs);
  const outputNames = computed.filter((name) => !inputsOf(open).includes(name));
  return {
    inputNames: [...new Set(inputsOf(open))].filter((name) => !computed.includes(name)),
    outputNames,
    async run(inputs) {
      let held = inputs;
      for (const [index, { session, windows }] of open.entries()) {
        const outputs = await (windows ? runInWindows(session, windows, held) : session.run(held));
        held = pick({ ...held, ...outputs }, [...inputsOf(open.slice(index + 1)), ...outputNames]);
      }
      return held;
    },
    async release() {
      await Promise.all(open.map(({ session }) => session.release()));
    },
  };
}
