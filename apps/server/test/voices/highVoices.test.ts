import { join } from 'node:path';
import { pino } from 'pino';
import { afterAll, describe, expect, it } from 'vitest';
import { supplyKokoroVoices } from '../../../../dev/kokoroVoices';
import { parseSpeechSettings } from '../../src/platform/settings';
import { kokoroInputs, kokoroRewriting } from '../../src/speech/engines/kokoro/kokoroEngine';
import { piperInputs, piperRewriting } from '../../src/speech/engines/piper/piperEngine';
import { openVoiceLibrary } from '../../src/speech/models/voiceLibrary';
import { compareWithOriginal, runLengthsWhenStretched } from '../support/rewrittenModels';

const settings = parseSpeechSettings(process.env);
await supplyKokoroVoices(settings);
const library = await openVoiceLibrary(settings, pino({ level: 'warn' }));
afterAll(() => library.close());

const ids = Array.from({ length: 40 }, (_, index) => 43 + ((index * 7) % 26));

describe('the rewritten high-quality models', () => {
  it("give the same samples as Piper's high model", async () => {
    const { model } = await library.recipe('en_GB-cori-high');
    expect(await compareWithOriginal(model, piperRewriting, piperInputs(ids, [0, 1, 0]))).toEqual({
      rewritten: true,
      same: true,
    });
  });

  it('give the same samples as Kokoro', async () => {
    const path = join((await library.recipe('kokoro-af_heart')).model, 'onnx/model.onnx');
    const inputs = kokoroInputs([0, ...ids, 0], new Float32Array(256), 1);
    expect(await compareWithOriginal(path, kokoroRewriting, inputs)).toEqual({ rewritten: true, same: true });
  });

  it('let Kokoro stretch one run of a sentence', async () => {
    const [before, stretched, after] = await runLengthsWhenStretched(await library.recipe('kokoro-af_heart'), 2);
    expect(stretched).toBeGreaterThan(1.7);
    expect([before, after]).toEqual([expect.closeTo(1), expect.closeTo(1)]);
  });
});
