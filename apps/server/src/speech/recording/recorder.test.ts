import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { basicRecipe, orderOf, paragraph } from '../../../test/support/recordings';
import type { SpeechPool, Ticket } from '../pool/speechPool';
import { Mp3Encoders } from '../sound/mp3Encoders';
import type { RecordingOrder } from '../speechService';
import type { CheckedVoices } from './checkedVoices';
import { Recorder } from './recorder';

const article = Array.from({ length: 50 }, () => paragraph('The last ferry leaves the island at ten past six.'));

function setUp() {
  const lastDueSec = new Map<string, number>();
  const voices = {
    open: async (id: string) => ({ id, recipe: basicRecipe }),
    async speak({ id }: { id: string }, _speech: unknown, { dueSec }: Ticket) {
      lastDueSec.set(id, dueSec);
      return { samples: new Float32Array(100), sampleRate: 22_050 };
    },
  };
  const pool = { size: 1, paceOf: () => 12 };
  const encoders = new Mp3Encoders(1);
  onTestFinished(() => encoders.close());
  const recorder = new Recorder(pool as unknown as SpeechPool, voices as unknown as CheckedVoices, encoders);
  const begin = async (id: string, changes: Partial<RecordingOrder> = {}) =>
    (await recorder.record(orderOf(id, article, changes)).next()).value;
  return { lastDueSec, begin };
}

describe('recordings that are open together', () => {
  it("take turns at once when the account's older one has fallen ten minutes behind", async () => {
    const { lastDueSec, begin } = setUp();
    await begin('old');
    const later = performance.now() + 600_000;
    const clock = vi.spyOn(performance, 'now').mockReturnValue(later);
    onTestFinished(() => clock.mockRestore());
    await begin('new');
    expect(Number(lastDueSec.get('new')) - Number(lastDueSec.get('old'))).toBeLessThan(5);
  });

  it('divide the pace between accounts and then within one, and size their opening by it', async () => {
    const { begin } = setUp();
    const openingSec = vi.fn(() => 4);
    const stretches = [await begin('a'), await begin('b', { accountId: 'bob' }), await begin('c', { openingSec })];
    expect(stretches.map(({ pace }) => pace)).toEqual([12, 6, 3]);
    expect(openingSec).toHaveBeenCalledExactlyOnceWith(3);
  });
});
