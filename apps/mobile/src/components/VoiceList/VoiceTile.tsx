import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTint } from '../../theme';
import { useStyles } from './VoiceList.styles';

const BARS = [0, 1, 2, 3, 4];
const HEIGHTS = [8, 20, 12, 26, 16];

/** A tint and a waveform that follow from the name, so that a voice always looks the same and unlike its neighbours. */
export function VoiceTile({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const { wash, text } = useTint(name);
  const heightOf = (bar: number): number | undefined =>
    HEIGHTS[(name.charCodeAt(bar % name.length) + bar) % HEIGHTS.length];
  return (
    <View style={[styles.tile, { backgroundColor: wash }]}>
      {BARS.map((bar) => (
        <View key={bar} style={[styles.bar, { height: heightOf(bar), backgroundColor: text }]} />
      ))}
    </View>
  );
}
