import { readPiperConfig } from '../../phonemes/piperConfig';
import { piperIds } from '../../phonemes/piperIds';
import type { Engine } from '../engine';
import { floatOutput, floatTensor, integerTensor, openSession } from '../onnxSession';

export async function loadPiper(modelPath: string): Promise<Engine> {
  const config = await readPiperConfig(modelPath);
  const session = await openSession(modelPath);
  const { noise_scale, length_scale, noise_w } = config.inference;
  return {
    sampleRate: config.audio.sample_rate,
    async speak(text, { rate, speaker }) {
      const ids = await piperIds(text, config);
      if (ids.length === 0) return new Float32Array();
      const outputs = await session.run({
        input: integerTensor(ids, [1, ids.length]),
        input_lengths: integerTensor([ids.length]),
        scales: floatTensor([noise_scale, length_scale / rate, noise_w]),
        ...(session.inputNames.includes('sid') && { sid: integerTensor([config.speaker_id_map[speaker] ?? 0]) }),
      });
      return floatOutput(outputs, 'output');
    },
    release: () => session.release(),
  };
}
