import type { InferenceSession, Tensor } from 'onnxruntime-node';
import { giveWay } from './turns';

// ONNX Runtime reports usage to its maker unless this is set before it loads.
process.env.ORT_DISABLE_TELEMETRY = '1';
const runtime = await import('onnxruntime-node');

export type Tensors = Record<string, Tensor>;

export interface Session extends Pick<InferenceSession, 'inputNames' | 'outputNames' | 'release'> {
  /** Inputs that the model does not take are left out. */
  run(inputs: Tensors): Promise<Tensors>;
}

/** Opens a model on one thread: a process per core gets more out of the cores than threads do. */
export async function openSession(path: string): Promise<Session> {
  const session = await runtime.InferenceSession.create(path, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    // A pattern is kept for every input length, so they would pile up.
    enableMemPattern: false,
    // Each session would keep an arena of its own at its largest size. Without, they share the process's heap.
    enableCpuMemArena: false,
    logSeverityLevel: 4,
  });
  return {
    inputNames: session.inputNames,
    outputNames: session.outputNames,
    async run(inputs) {
      await giveWay();
      return session.run(pick(inputs, session.inputNames));
    },
    release: () => session.release(),
  };
}

export function floatTensor(values: Float32Array | number[], shape: readonly number[] = [values.length]): Tensor {
  return new runtime.Tensor('float32', values, shape);
}

export function integerTensor(values: number[], shape: readonly number[] = [values.length]): Tensor {
  return new runtime.Tensor('int64', BigInt64Array.from(values, BigInt), shape);
}

export function floatOutput(outputs: Tensors, name: string): Float32Array {
  const data = outputs[name]?.data;
  if (!(data instanceof Float32Array)) throw new Error(`The model has no output "${name}" of floats`);
  return data;
}

export function pick(tensors: Tensors, names: readonly string[]): Tensors {
  return Object.fromEntries(Object.entries(tensors).filter(([name]) => names.includes(name)));
}
