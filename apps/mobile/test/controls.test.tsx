import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../src/components/Button';
import { Chip } from '../src/components/Chip';
import { ProgressBar } from '../src/components/ProgressBar';
import { SiteTile } from '../src/components/SiteTile';
import { Slider } from '../src/components/Slider';
import { snap } from '../src/components/Slider/sliderScale';
import { TextField } from '../src/components/TextField';

describe('Button', () => {
  it.each([
    [{}, 1],
    [{ busy: true }, 0],
    [{ disabled: true }, 0],
  ])('with %j answers a press %i times', (state, times) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...state} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onPress).toHaveBeenCalledTimes(times);
  });
});

describe('Chip', () => {
  it.each([
    ['tab', { selected: true }],
    ['radio', { checked: true }],
    ['switch', { checked: true }],
  ])('tells screen readers its state as a %s', (role, state) => {
    render(<Chip label="All" role={role} selected onPress={jest.fn()} />);
    expect(screen.getByRole(role, { name: 'All', ...state })).toHaveStyle({ minHeight: 48, minWidth: 48 });
  });
});

describe('Slider', () => {
  const scale = { min: 0.5, max: 3, step: 0.01 };
  // The slider lies 100 points from the screen's edge, and its 250-point rail starts 10 points in.
  const touchAt = (x) => ({ nativeEvent: { pageX: 110 + x, locationX: 10 + x } });

  function showSlider(props = {}) {
    const calls = { onChange: jest.fn(), onCommit: jest.fn() };
    render(<Slider label="Speed" value={1} valueText="1.00x" {...scale} {...calls} {...props} />);
    const slider = screen.getByRole('adjustable', { name: 'Speed', value: { text: '1.00x' } });
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 270 } } });
    return { slider, ...calls };
  }

  it('reports values while it is dragged, and commits the last', () => {
    const { slider, onChange, onCommit } = showSlider();
    fireEvent(slider, 'responderGrant', touchAt(87));
    fireEvent(slider, 'responderMove', touchAt(900));
    expect(onChange.mock.calls).toEqual([[1.37], [3]]);
    expect(onCommit).not.toHaveBeenCalled();

    fireEvent(slider, 'responderRelease', touchAt(-50));
    expect(onCommit.mock.calls).toEqual([[0.5]]);
  });

  it.each([
    ['increment', {}, [[1.01]]],
    ['decrement', { keyStep: 0.25 }, [[0.75]]],
    ['increment', { disabled: true }, []],
  ])("answers a screen reader's %s with %j", (actionName, props, commits) => {
    const { slider, onCommit } = showSlider(props);
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
    expect(onCommit.mock.calls).toEqual(commits);
  });

  it('lands exactly on each of the 251 speeds', () => {
    const speeds = Array.from({ length: 251 }, (_, index) => (50 + index) / 100);
    expect(speeds.map((speed) => snap(speed + 0.004, scale))).toEqual(speeds);
  });
});

describe('TextField', () => {
  it('has a label, and shows its error beside it', () => {
    render(<TextField label="Web address" value="nonsense" error="Enter a web address" />);
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue('nonsense');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a web address');
  });
});

describe('ProgressBar', () => {
  it('stops at full', () => {
    render(<ProgressBar label="Minutes used" value={1.2} />);
    expect(screen.getByRole('progressbar', { name: 'Minutes used' })).toHaveAccessibilityValue({ now: 100 });
  });
});

describe('SiteTile', () => {
  it.each([
    ['example.com', 'E'],
    ['The Harbour Review', 'H'],
    ['«Ведомости»', 'В'],
    ['朝日新聞', '朝'],
  ])('marks %s with %s', (site, initial) => {
    render(<SiteTile site={site} />);
    expect(screen.getByText(initial, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
