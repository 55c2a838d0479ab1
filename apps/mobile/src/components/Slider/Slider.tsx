import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, View } from 'react-native';
import { THUMB_SIZE, useStyles } from './Slider.styles';
import { percentAlong, type SliderScale, snap } from './sliderScale';

interface SliderProps extends SliderScale {
  label: string;
  value: number;
  /** The value as a screen reader should say it. */
  valueText: string;
  /** How far an arrow key or a screen reader's swipe moves. */
  keyStep?: number;
  /** A second, quieter fill, up to this value. */
  buffered?: number;
  disabled?: boolean;
  /** Called for every new value, also while dragging. */
  onChange: (value: number) => void;
  /** Called when a drag ends, and after each step. */
  onCommit?: (value: number) => void;
}

const stepActions = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({
  label,
  value,
  valueText,
  keyStep,
  buffered,
  disabled,
  onChange,
  onCommit,
  ...scale
}: SliderProps): ReactNode {
  const styles = useStyles();
  const rail = useRef({ pageX: 0, width: 1 });
  const [dragged, setDragged] = useState<number>();
  const shown = dragged ?? value;
  const stride = keyStep ?? scale.step;
  const targets: Record<string, number> = {
    increment: value + stride,
    ArrowRight: value + stride,
    ArrowUp: value + stride,
    decrement: value - stride,
    ArrowLeft: value - stride,
    ArrowDown: value - stride,
    Home: scale.min,
    End: scale.max,
  };

  function valueUnder({ nativeEvent }: GestureResponderEvent): number {
    const along = (nativeEvent.pageX - rail.current.pageX) / rail.current.width;
    return snap(scale.min + along * (scale.max - scale.min), scale);
  }

  function follow(event: GestureResponderEvent): void {
    const next = valueUnder(event);
    setDragged(next);
    if (next !== shown) onChange(next);
  }

  function settle(next: number): void {
    setDragged(undefined);
    if (next !== shown) onChange(next);
    onCommit?.(next);
  }

  /** Returns whether the key or screen-reader action was one of the slider's. */
  function obey(command: string): boolean {
    const target = targets[command];
    if (disabled || target === undefined) return false;
    settle(snap(target, scale));
    return true;
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuetext={valueText}
      // Phones accept only whole numbers here, and read the text alone.
      {...(Platform.OS === 'web' && { 'aria-valuemin': scale.min, 'aria-valuemax': scale.max, 'aria-valuenow': shown })}
      tabIndex={disabled ? -1 : 0}
      accessibilityActions={stepActions}
      onAccessibilityAction={({ nativeEvent }) => obey(nativeEvent.actionName)}
      onKeyDown={(event) => {
        if (obey(event.nativeEvent.key)) event.preventDefault();
      }}
      onLayout={({ nativeEvent }) => {
        rail.current.width = Math.max(1, nativeEvent.layout.width - THUMB_SIZE);
      }}
      onStartShouldSetResponder={() => !disabled}
      onResponderGrant={(event) => {
        rail.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB_SIZE / 2;
        follow(event);
        // Keeps Android's scroll views from taking the drag.
        return true;
      }}
      onResponderMove={follow}
      onResponderRelease={(event) => settle(valueUnder(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => settle(shown)}
      style={styles.touchArea}
    >
      <View style={styles.rail}>
        <View style={styles.track} />
        {buffered !== undefined && <View style={[styles.buffered, { width: percentAlong(buffered, scale) }]} />}
        <View style={[styles.filled, disabled && styles.disabled, { width: percentAlong(shown, scale) }]} />
        <View
          style={[
            styles.thumb,
            dragged !== undefined && styles.held,
            disabled && styles.disabled,
            { left: percentAlong(shown, scale) },
          ]}
        />
      </View>
    </View>
  );
}
