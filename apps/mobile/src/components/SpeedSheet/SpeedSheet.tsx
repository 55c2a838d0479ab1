import { formatSpeed, MAX_SPEED, MIN_SPEED, SPEED_STEP } from '@earmark/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Chip } from '../Chip';
import { Slider } from '../Slider';
import { ThemedInput } from '../ThemedInput';
import { RepeatButton } from './RepeatButton';
import { useStyles } from './SpeedSheet.styles';
import { useSpeedForm } from './useSpeedForm';

const presets = [0.75, 1, 1.25, 1.5, 2];
// The value is large already, and has to fit between the two buttons.
const LARGEST_VALUE_SCALE = 1.4;

export function SpeedSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { speed, text, error, type, commit, finish, choose } = useSpeedForm();

  function close(): void {
    finish();
    onClose();
  }

  return (
    <BottomSheet visible={visible} onClose={close} title="Speed" subtitle="Applies to every article">
      <View style={styles.stepper}>
        <RepeatButton
          icon="minus"
          label="Slower by 0.01"
          spent={speed <= MIN_SPEED}
          onStep={() => choose(speed - SPEED_STEP)}
        />
        <View style={styles.field}>
          <ThemedInput
            aria-label="Speed value"
            value={text}
            onChangeText={type}
            onSubmitEditing={commit}
            onBlur={commit}
            inputMode="decimal"
            enterKeyHint="done"
            autoComplete="off"
            autoCorrect={false}
            selectTextOnFocus
            maxFontSizeMultiplier={LARGEST_VALUE_SCALE}
            style={[styles.input, error !== undefined && styles.invalid]}
          />
          <AppText variant="headline" color="inkFaint" allowFontScaling={false} aria-hidden style={styles.unit}>
            x
          </AppText>
        </View>
        <RepeatButton
          icon="plus"
          label="Faster by 0.01"
          spent={speed >= MAX_SPEED}
          onStep={() => choose(speed + SPEED_STEP)}
        />
      </View>
      {error ? (
        <AppText variant="supporting" color="critical" role="alert" aria-live="assertive" centred>
          {error}
        </AppText>
      ) : null}
      <View>
        <Slider
          label="Speed"
          value={speed}
          valueText={formatSpeed(speed)}
          min={MIN_SPEED}
          max={MAX_SPEED}
          step={SPEED_STEP}
          onChange={choose}
        />
        <View aria-hidden style={styles.ends}>
          {[MIN_SPEED, MAX_SPEED].map((end) => (
            <AppText key={end} variant="time" color="inkFaint">
              {end.toFixed(2)}
            </AppText>
          ))}
        </View>
      </View>
      <View role="radiogroup" aria-label="Presets" style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset.toFixed(2)}
            accessibilityLabel={formatSpeed(preset)}
            selected={preset === speed}
            onPress={() => choose(preset)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
