import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { seekTo } from '../../playback/listening';
import { SKIP_SEC } from '../../sound/soundPlayer';
import { usePlaybackStore, usePreferencesStore } from '../../stores';
import { formatClock, speakClock } from '../../utils/clock';
import { AppText } from '../AppText';
import { Slider } from '../Slider';
import { styles } from './Scrubber.styles';

/** Elapsed time is audio time, and time left is real time at the chosen speed. */
export function Scrubber(): ReactNode {
  const speed = usePreferencesStore(({ defaultSpeed }) => defaultSpeed);
  const { position, length, prepared } = usePlaybackStore(
    useShallow(({ positionSec, lengthSec, preparedSec }) => ({
      position: Math.floor(positionSec),
      length: Math.round(lengthSec),
      prepared: preparedSec === null ? undefined : Math.floor(preparedSec),
    })),
  );
  const [dragged, setDragged] = useState<number>();
  const elapsed = dragged ?? position;
  const left = Math.round((length - elapsed) / speed);

  return (
    <View>
      <Slider
        label="Position"
        value={Math.min(position, length)}
        valueText={`${speakClock(elapsed)}, ${speakClock(left)} left`}
        min={0}
        max={Math.max(1, length)}
        step={1}
        keyStep={SKIP_SEC}
        buffered={prepared}
        disabled={length === 0}
        onChange={setDragged}
        onCommit={(second) => {
          seekTo(second);
          setDragged(undefined);
        }}
      />
      <View style={styles.times}>
        <AppText variant="time" color="inkSoft" aria-hidden>
          {formatClock(elapsed)}
        </AppText>
        {prepared ? (
          <AppText variant="time" color="inkFaint">
            ready to {formatClock(prepared)}
          </AppText>
        ) : null}
        <AppText variant="time" color="inkSoft" aria-hidden>
          {length > 0 && `${formatClock(left)} left`}
        </AppText>
      </View>
    </View>
  );
}
