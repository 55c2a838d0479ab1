import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { BottomSheet } from '../src/components/BottomSheet';
import { Dialog } from '../src/components/Dialog';
import { ToastHost } from '../src/components/ToastHost';
import { ACTION_TOAST_MS, dismissToast, showToast } from '../src/stores/toastStore';

const onClose = jest.fn();
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

function Scene({ sheet = false, dialog = false }) {
  return (
    <>
      <BottomSheet visible={sheet} onClose={onClose} title="Speed" />
      <Dialog visible={dialog} onClose={onClose} title="Saved to playlist" actions={[]} />
      <ToastHost />
    </>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  onClose.mockClear();
  dismissToast();
});

describe('a sheet', () => {
  function drag(distance) {
    fireEvent(screen.getByText('Speed'), 'responderGrant', { nativeEvent: { pageY: 400 } });
    fireEvent(screen.getByText('Speed'), 'responderRelease', { nativeEvent: { pageY: 400 + distance } });
  }

  it.each([
    ['its Close button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
    ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
    ['a drag downwards', () => drag(150)],
  ])('closes by %s', (_, close) => {
    render(<Scene sheet />);
    close();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open after a short drag', () => {
    render(<Scene sheet />);
    drag(20);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('makes a dialog wait until it has left', () => {
    render(<Scene sheet />);
    screen.rerender(<Scene sheet dialog />);
    expect(screen.queryByText('Saved to playlist')).toBeNull();

    screen.rerender(<Scene dialog />);
    pass(300);
    expect(screen.queryByText('Speed')).toBeNull();
    expect(screen.getByText('Saved to playlist')).toBeOnTheScreen();
  });

  it('shows toasts above itself, and hands them back when it closes', () => {
    render(<Scene sheet />);
    act(() => showToast('Needs connection'));
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Needs connection')).toBe(
      screen.getByText('Needs connection'),
    );

    screen.rerender(<Scene />);
    pass(300);
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('a toast', () => {
  it('is announced, and has its full time even when it replaces another', () => {
    render(<Scene />);
    act(() => showToast('First'));
    pass(3000);
    act(() => showToast('Second'));
    pass(3000);
    expect(screen.getByText('Second')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Second');

    pass(1000);
    expect(screen.queryByText('Second')).toBeNull();
  });

  it('runs its action and leaves', () => {
    const undo = jest.fn();
    render(<Scene />);
    act(() => showToast('Deleted', { label: 'Undo', onPress: undo }));
    pass(ACTION_TOAST_MS - 1);
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });
});
