import { readFile } from 'node:fs/promises';
import { createEncoder, type WasmMediaEncoder } from 'wasm-media-encoders';
import { MP3_KILOBITS, mp3SampleRate } from './mp3Format';

type Encoder = WasmMediaEncoder<'audio/mpeg'>;

const encoders = new Map<number, Encoder>();
const lame = await WebAssembly.compile(await readFile(new URL(import.meta.resolve('wasm-media-encoders/wasm/mp3'))));

function encoderOf(id: number): Encoder {
  const encoder = encoders.get(id);
  if (!encoder) throw new Error('The MP3 encode was lost');
  return encoder;
}

export async function begin({ id, sampleRate }: { id: number; sampleRate: number }): Promise<void> {
  const encoder = await createEncoder('audio/mpeg', lame);
  encoder.configure({ channels: 1, sampleRate, bitrate: MP3_KILOBITS, outputSampleRate: mp3SampleRate(sampleRate) });
  encoders.set(id, encoder);
}

export default function encode({ id, samples }: { id: number; samples: Float32Array }): Uint8Array {
  return encoderOf(id).encode([samples]).slice();
}

export function end({ id }: { id: number }): Uint8Array {
  const tail = encoderOf(id).finalize().slice();
  encoders.delete(id);
  return tail;
}
