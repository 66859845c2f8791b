import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme, type ColorName } from '../../../theme';
import { WAVEFORM_BAR_COUNT } from '../model/waveform';

const HEIGHT = 24;
const BAR_WIDTH = 3;

interface WaveformProps {
  /** Heights from 0 to 100. Missing bars are drawn as silence at the start. */
  bars: number[];
  /** The share of the bars, from 0 to 1, that is drawn in `activeColor`. */
  progress: number;
  activeColor: ColorName;
  inactiveColor: ColorName;
}

export function Waveform({ bars, progress, activeColor, inactiveColor }: WaveformProps) {
  const { colors } = useAppTheme();
  const paddedBars = [...Array<number>(Math.max(0, WAVEFORM_BAR_COUNT - bars.length)).fill(0), ...bars];

  return (
    <View style={styles.waveform}>
      {paddedBars.map((bar, index) => {
        const isActive = index / paddedBars.length < progress;
        const height = Math.max(BAR_WIDTH, (HEIGHT * bar) / 100);
        const backgroundColor = colors[isActive ? activeColor : inactiveColor];
        return <View key={index} style={[styles.bar, { height, backgroundColor, opacity: isActive ? 1 : 0.65 }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    // A touch must report its position in the parent, not in a bar.
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: radii.full },
});
