import { join } from 'node:path';
import { floatOutput, floatTensor, openSession, pick, type Session, type Tensors } from '../onnxSession';
import { stageFile, type Stage } from './stages';

/** Input values in one window, so that what is computed from them stays in the processor's cache. */
const WINDOW_VALUES = 2 ** 17;

interface OpenStage extends Stage {
  session: Session;
}

/** Each window is read with `margin` more at both sides, which makes the result the same as that of one run. */
async function runInWindows(session: Session, margin: number, inputs: Tensors): Promise<Tensors> {
  const [inputName = '', outputName = ''] = [...session.inputNames, ...session.outputNames];
  const signal = floatOutput(inputs, inputName);
  const [, length = 0, channels = 0] = inputs[inputName]?.dims ?? [];
  const size = Math.ceil(length / Math.ceil(signal.length / WINDOW_VALUES));
  let joined: Tensors | undefined;
  for (let from = 0; from < length; from += size) {
    const to = Math.min(length, from + size);
    const [first, last] = [Math.max(0, from - margin), Math.min(length, to + margin)];
    const window = floatTensor(signal.subarray(first * channels, last * channels), [1, last - first, channels]);
    const outputs = await session.run({ [inputName]: window });
    const values = floatOutput(outputs, outputName);
    const perMoment = values.length / (last - first);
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
      for (const [index, { session, margin }] of open.entries()) {
        const outputs = await (margin === undefined ? session.run(held) : runInWindows(session, margin, held));
        held = pick({ ...held, ...outputs }, [...inputsOf(open.slice(index + 1)), ...outputNames]);
      }
      return held;
    },
    async release() {
      await Promise.all(open.map(({ session }) => session.release()));
    },
  };
}
