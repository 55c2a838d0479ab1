import { join } from 'node:path';
import { pino } from 'pino';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { supplyKokoroVoices } from '../../../../dev/kokoroVoices';
import { parseSpeechSettings } from '../../src/platform/settings';
import { openRewritten, samplesOf } from '../../src/speech/engines/graph/rewrittenModel';
import { kokoroInputs, kokoroRewriting } from '../../src/speech/engines/kokoro/kokoroEngine';
import { styleFor } from '../../src/speech/engines/kokoro/kokoroStyles';
import { piperInputs, piperRewriting } from '../../src/speech/engines/piper/piperEngine';
import { openVoiceLibrary } from '../../src/speech/models/voiceLibrary';
import { compareWithOriginal, runLengthsWhenStretched } from '../support/rewrittenModels';

const settings = parseSpeechSettings(process.env);
await supplyKokoroVoices(settings);
const library = await openVoiceLibrary(settings, pino({ level: 'warn' }));
afterAll(() => library.close());

const ids = Array.from({ length: 40 }, (_, index) => 43 + ((index * 7) % 26));
const SHE_SAID_YES = [131, 51, 16, 61, 156, 86, 46, 16, 52, 156, 86, 61, 4];

describe('the rewritten high-quality models', () => {
  it("give the same samples as Piper's high model", async () => {
    const { model } = await library.recipe('en_GB-cori-high');
    expect(await compareWithOriginal(model, piperRewriting, piperInputs(ids, [0, 1, 0]))).toEqual({
      rewritten: true,
      same: true,
    });
  });

  it('give the same samples as Kokoro', async () => {
    const { model } = await library.recipe('kokoro-af_heart');
    const path = join(model, 'onnx/model.onnx');
    const inputs = kokoroInputs([0, ...ids, 0], await styleFor(model, 'af_heart', ids.length), 1, -Infinity);
    expect(await compareWithOriginal(path, kokoroRewriting, inputs)).toEqual({ rewritten: true, same: true });
  });

  it.each(['af_heart', 'im_nicola'])('keep the speech of %s when its silence is thinned', async (speaker) => {
    const { model } = await library.recipe(`kokoro-${speaker}`);
    const session = await openRewritten(join(model, 'onnx/model.onnx'), kokoroRewriting);
    onTestFinished(() => session.release());
    const style = await styleFor(model, speaker, SHE_SAID_YES.length);
    const speak = async (silence?: number) =>
      samplesOf(
        session,
        await session.run({ ...kokoroRewriting.trial, ...kokoroInputs([0, ...SHE_SAID_YES, 0], style, 0.85, silence) }),
      );
    const [whole, thinned] = [await speak(-Infinity), await speak()];
    const power = (samples: Float32Array) => samples.reduce((sum, sample) => sum + sample ** 2, 0);
    const error = power(whole.map((sample, at) => sample - (thinned[at] ?? 0))) / power(whole);
    expect(thinned).toHaveLength(whole.length);
    expect(error).toBeGreaterThan(0);
    expect(error).toBeLessThan(0.01);
  });

  it('let Kokoro stretch one run of a sentence', async () => {
    const [before, stretched, after] = await runLengthsWhenStretched(await library.recipe('kokoro-af_heart'), 2);
    expect(stretched).toBeGreaterThan(1.7);
    expect([before, after]).toEqual([expect.closeTo(1), expect.closeTo(1)]);
  });
});
