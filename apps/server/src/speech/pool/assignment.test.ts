import { describe, expect, it } from 'vitest';
import { nextAssignment } from './assignment';

const due = (dueSec: number, model = 'linda') => ({ model, ticket: { dueSec } });
function core(heldDues: number[], models = ['linda'], hasRoom = true) {
  const holds = (model: string) => models.includes(model);
  return {
    held: new Set(heldDues.map((second) => due(second))),
    process: { holds, hasRoomFor: (model) => hasRoom || holds(model) },
  };
}

describe('giving work to a core', () => {
  it('takes what is due first, and of equals what came first', () => {
    const waiting = [due(9), due(5), due(5)];
    expect(nextAssignment(waiting, [core([])]).work).toBe(waiting[1]);
  });

  it('prefers an idle core, and then the one whose work can wait longest', () => {
    const [soon, late, idle] = [core([20]), core([900]), core([])];
    expect(nextAssignment([due(5)], [soon, late, idle]).core).toBe(idle);
    expect(nextAssignment([due(5)], [soon, late]).core).toBe(late);
  });

  it('interrupts neither work that is as pressing nor a core that has set enough aside', () => {
    expect(nextAssignment([due(5)], [core([900, 5.5]), core([900, 60, 30])])).toBeUndefined();
  });

  it('interrupts a core that has the model before loading it on an idle one', () => {
    const loaded = core([900], ['heart']);
    expect(nextAssignment([due(5, 'heart')], [core([]), loaded]).core).toBe(loaded);
  });

  it('lets work wait a little, but not long, to spare a full core from dropping a model', () => {
    const full = core([], ['linda'], false);
    expect(nextAssignment([due(5, 'heart'), due(8)], [full]).work.model).toBe('linda');
    expect(nextAssignment([due(5, 'heart'), due(60)], [full]).work.model).toBe('heart');
  });
});
