import { describe, expect, it } from 'vitest';
import { startStandInHub } from '../../../test/support/standInHub';
import { tinyOnnx } from '../../../test/support/tinyOnnx';
import { kokoroSounds } from './kokoro/kokoroSounds';
import { loadEngine } from './loadEngine';
import { supertonicIds } from './supertonic/supertonicIds';

async function loadVoice(voiceId: string, repository = '', files: Record<string, string | Uint8Array> = {}) {
  const hub = await startStandInHub(
    Object.fromEntries(Object.entries(files).map(([path, file]) => [`${repository}/${path}`, file])),
  );
  const recipe = await (await hub.openLibrary()).recipe(voiceId);
  const engine = await loadEngine(recipe);
  return (text: string, rate = 1) => engine.speak(text, { ...recipe, rate });
}

describe('Supertonic, on graphs with its interface', () => {
  const index = Array.from({ length: 0x400 }, (_, code) => (code === 0xa7 ? -1 : code));
  const text = { text_ids: [1, 'characters'], text_mask: [1, 1, 'characters'] };
  const latent = [1, 6, 'frames'];
  const style = (secondsPerCharacter: number) =>
    JSON.stringify({
      style_ttl: { dims: [1, 1, 1], data: [[[1]]] },
      style_dp: { dims: [1, 1, 1], data: [[[secondsPerCharacter]]] },
    });
  const load = (voiceId: string) =>
    loadVoice(voiceId, 'Supertone/supertonic-3', {
      'onnx/tts.json': JSON.stringify({
        ae: { sample_rate: 8000, base_chunk_size: 3 },
        ttl: { latent_dim: 3, chunk_compress_factor: 2 },
      }),
      'onnx/unicode_indexer.json': JSON.stringify(index),
      'voice_styles/F1.json': style(0.125),
      'voice_styles/F2.json': style(0.25),
      'onnx/duration_predictor.onnx': tinyOnnx({ ...text, style_dp: [1, 1, 1] }, [
        ['characters', 'ReduceSum', 'text_mask'],
        ['duration', 'Mul', 'characters', 'style_dp'],
      ]),
      'onnx/text_encoder.onnx': tinyOnnx({ ...text, style_ttl: [1, 1, 1] }, [
        ['text_emb', 'Mul', 'text_mask', 'style_ttl'],
      ]),
      'onnx/vector_estimator.onnx': tinyOnnx(
        {
          noisy_latent: latent,
          text_emb: text.text_mask,
          style_ttl: [1, 1, 1],
          latent_mask: [1, 1, 'frames'],
          text_mask: text.text_mask,
          current_step: [1],
          total_step: [1],
        },
        [
          ['masked', 'Mul', 'noisy_latent', 'latent_mask'],
          ['denoised_latent', 'Add', 'masked', 'current_step'],
        ],
      ),
      'onnx/vocoder.onnx': tinyOnnx({ latent }, [['wav_tts', 'Flatten', 'latent']]),
    });

  it("speaks for as long as the speaker's style predicts, divided by the rate", async () => {
    const speak = await load('supertonic-de-F2');
    const seconds = '<de>Hallo.</de>'.length * 0.25;
    expect(await speak('Hallo')).toHaveLength(seconds * 8000);
    expect(await speak('Hallo', 1.5)).toHaveLength((seconds / 1.5) * 8000);
    expect(await speak('§ …')).toHaveLength(0);
  });

  it.each([
    ['supertonic-de-F1', 5],
    ['supertonic-de-F2', 8],
  ])('refines standard normal noise for %s in %i steps', async (voiceId, steps) => {
    const samples = await (await load(voiceId))('Guten Morgen, liebe Leute');
    const mean = samples.reduce((sum, sample) => sum + sample) / samples.length;
    const variance = samples.reduce((sum, sample) => sum + (sample - mean) ** 2, 0) / samples.length;
    expect(mean).toBeCloseTo((steps * (steps - 1)) / 2, 1);
    expect(variance).toBeCloseTo(1, 1);
  });

  it.each([
    ['Café', 'Cafe\u0301.'],
    ['“It’s 👍 fine”—really ?', `"It's fine", really?`],
    ['Say </en> now.', 'Say en now.'],
  ])('is given %s as %s', (written, given) => {
    expect(String.fromCharCode(...supertonicIds(written, 'en', index))).toBe(`<en>${given}</en>`);
  });
});

describe('Kokoro, on a graph that answers with the length its style is for', () => {
  const styles = Float32Array.from({ length: 510 * 256 }, (_, index) => Math.floor(index / 256) + 1);
  const load = (voice = styles) =>
    loadVoice('kokoro-af_heart', 'onnx-community/Kokoro-82M-v1.0-ONNX', {
      'tokenizer.json': JSON.stringify({
        model: { vocab: Object.fromEntries(Array.from('$həlˈO, ', (symbol, id) => [symbol, id])) },
      }),
      'voices/af_heart.bin': new Uint8Array(voice.buffer),
      'onnx/model.onnx': tinyOnnx({ input_ids: [1, 'symbols'], style: [1, 256], speed: [1] }, [
        ['length', 'ReduceMax', 'style'],
        ['waveform', 'Div', 'length', 'speed'],
      ]),
    });

  it('chooses the style by the number of symbols, and passes the rate', async () => {
    const speak = await load();
    expect([...(await speak('Hello', 2))]).toEqual(['həlˈO'.length / 2]);
  });

  it('says all of a text longer than the model takes, divided at a comma', async () => {
    const text = 'Hello, '.repeat(100);
    const [first, second] = await (await load())(text);
    expect(first).toBe(72 * 'həlˈO, '.length);
    expect(first + second).toBe((await kokoroSounds(text, 'en-us')).length);
  });

  it('refuses a voice file that was cut short', async () => {
    await expect((await load(styles.slice(0, 9000)))('Hello')).rejects.toThrow('is not a Kokoro voice');
  });
});

describe("Piper, on a graph that answers with the scale at its speaker's number", () => {
  const model = 'en/en_GB/vctk/medium/en_GB-vctk-medium.onnx';
  const load = (speaker: string) =>
    loadVoice(`en_GB-vctk-medium.${speaker}`, 'rhasspy/piper-voices', {
      [model]: tinyOnnx({ scales: [3], sid: [1] }, [['output', 'Gather', 'scales', 'sid']]),
      [`${model}.json`]: JSON.stringify({
        audio: { sample_rate: 22_050 },
        espeak: { voice: 'en-gb-x-rp' },
        inference: { noise_scale: 10, length_scale: 11, noise_w: 12 },
        phoneme_id_map: { h: [20] },
        num_speakers: 3,
        speaker_id_map: { p239: 0, p236: 1, p264: 2 },
      }),
    });

  it.each([
    ['p239', 10],
    ['p264', 12],
  ])('speaks as %s', async (speaker, scale) => {
    expect([...(await (await load(speaker))('Hello'))]).toEqual([scale]);
  });

  it('never lets another speaker stand in for one that the model lacks', async () => {
    await expect((await load('p225'))('Hello')).rejects.toThrow('no speaker "p225"');
  });
});

describe('eSpeak', () => {
  it('reads markup aloud instead of obeying it', async () => {
    const speak = await loadVoice('espeak-en-male');
    const seconds = (await speak('<break time="30s"/>')).length / 22_050;
    expect(seconds).toBeGreaterThan(1);
    expect(seconds).toBeLessThan(10);
  });

  it.each([
    ['espeak-ja-female', '東京', 'トーキョー'],
    ['espeak-zh-female', '银行', '银航'],
  ])('%s takes as long over %s as over %s, which sounds the same', async (voiceId, written, homophone) => {
    const speak = await loadVoice(voiceId);
    expect((await speak(written)).length / (await speak(homophone)).length).toBeCloseTo(1, 1);
  });
});
