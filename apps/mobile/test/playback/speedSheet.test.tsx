import { act, fireEvent, screen } from '@testing-library/react-native';
import { pass } from '../support/launch';
import { openPlayer, player, press, settle, studio } from './openPlayer';

const field = () => screen.getByLabelText('Speed value');

async function type(text) {
  for (let length = 1; length <= text.length; length += 1) fireEvent.changeText(field(), text.slice(0, length));
  await settle();
}

async function commit() {
  fireEvent(field(), 'submitEditing');
  await settle();
}

beforeEach(async () => {
  await openPlayer(studio.add('Tides'));
  await press('Speed, 1.00x');
});

it.each(['1.37', '1,37', '1.37x', ' 1.374 '])('applies "%s" as 1.37 while it is typed', async (text) => {
  await type(text);
  expect(player.speed).toBe(1.37);
  await commit();
  expect(field()).toHaveDisplayValue('1.37');
});

it.each([
  ['5', 3],
  ['25', 3],
  ['0.1', 0.5],
])('holds "%s" back, and clamps it to %d on commit', async (text, speed) => {
  await type(text);
  expect(player.speed).toBe(1);
  await commit();
  expect(player.speed).toBe(speed);
  expect(field()).toHaveDisplayValue(speed.toFixed(2));
});

it('commits when the sheet is closed', async () => {
  await type('5');
  await press('Close');
  expect(screen.getByRole('button', { name: 'Speed, 3.00x' })).toBeVisible();
});

it.each(['fast', '2abc', '1.2.3', ' '])('changes nothing for "%s" and says why', async (text) => {
  await type(text);
  await commit();
  expect(player.speed).toBe(1);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0.50 to 3.00, such as 1.25');
  await press('1.25x', 'radio');
  expect(screen.queryByRole('alert')).toBeNull();
});

it("reaches each of the 251 values by a screen reader's swipes", async () => {
  await type('0.5');
  const slider = screen.getByRole('adjustable', { name: 'Speed' });
  const reached = new Set([player.speed]);
  for (let swipe = 0; swipe < 255; swipe += 1) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    reached.add(player.speed);
  }
  expect([...reached]).toEqual(Array.from({ length: 251 }, (_, step) => (50 + step) / 100));
});

it('steps once for a tap, and keeps stepping only while held', async () => {
  await press('Slower by 0.01');
  expect(player.speed).toBe(0.99);

  const faster = screen.getByRole('button', { name: 'Faster by 0.01' });
  fireEvent(faster, 'longPress');
  for (let repeat = 0; repeat < 10; repeat += 1) await act(() => pass(60));
  fireEvent(faster, 'pressOut');
  await settle();
  expect(player.speed).toBe(1.09);
});
