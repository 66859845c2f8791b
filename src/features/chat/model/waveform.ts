export const WAVEFORM_BAR_COUNT = 28;

/** Reduces levels from 0 to 1 to a fixed number of bars from 0 to 100, scaled so that the loudest bar is full. */
export function buildWaveform(levels: number[]): number[] {
  const peakLevel = Math.max(...levels, Number.EPSILON);
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const start = Math.floor((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
    const end = Math.max(start + 1, Math.floor(((barIndex + 1) * levels.length) / WAVEFORM_BAR_COUNT));
    const levelSum = levels.slice(start, end).reduce((sum, level) => sum + level, 0);
    return Math.round((100 * levelSum) / (end - start) / peakLevel);
  });
}

export function formatPlaybackTime(milliseconds: number): string {
  const seconds = Math.round(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
