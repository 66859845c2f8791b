import type { Colors } from './colors';

/** A foreground and a background color with a contrast ratio of at least 4.5. */
interface ToneColors {
  text: string;
  tint: string;
}

type SeverityName = 'notClassified' | 'information' | 'warning' | 'average' | 'high' | 'disaster';
type SeverityTone = `${SeverityName}Severity`;
type SolidSeverityTone = `${SeverityName}Solid`;

const solidSeverityTones: Record<SolidSeverityTone, ToneColors> = {
  disasterSolid: { text: '#FFFFFF', tint: '#D42A3B' },
  highSolid: { text: '#111827', tint: '#E97659' },
  averageSolid: { text: '#111827', tint: '#FFA059' },
  warningSolid: { text: '#111827', tint: '#FFC859' },
  informationSolid: { text: '#111827', tint: '#7499FF' },
  notClassifiedSolid: { text: '#111827', tint: '#97AAB3' },
};

const lightSeverityTones: Record<SeverityTone, ToneColors> = {
  disasterSeverity: { text: '#BA1A2D', tint: '#FDE6E8' },
  highSeverity: { text: '#B23A1B', tint: '#FDE9E3' },
  averageSeverity: { text: '#A04A00', tint: '#FFEEDF' },
  warningSeverity: { text: '#805B00', tint: '#FFF5D9' },
  informationSeverity: { text: '#3354C4', tint: '#EAEFFF' },
  notClassifiedSeverity: { text: '#4A5D67', tint: '#EDF1F3' },
};

const darkSeverityTones: Record<SeverityTone, ToneColors> = {
  disasterSeverity: { text: '#FF8F9A', tint: '#401A2B' },
  highSeverity: { text: '#FF9F87', tint: '#3B2429' },
  averageSeverity: { text: '#FFB57D', tint: '#392A25' },
  warningSeverity: { text: '#FFD37A', tint: '#352F22' },
  informationSeverity: { text: '#A3BBFF', tint: '#202C55' },
  notClassifiedSeverity: { text: '#B4C4CC', tint: '#252F42' },
};

export function createTones(colors: Colors, isDark: boolean) {
  return {
    neutral: { text: colors.textSecondary, tint: colors.surfaceMuted },
    inverse: { text: colors.onSurfaceInverse, tint: colors.surfaceInverse },
    accent: { text: colors.accentText, tint: colors.accentTint },
    accentSolid: { text: colors.onAccent, tint: colors.accent },
    success: { text: colors.successText, tint: colors.successTint },
    warning: { text: colors.warningText, tint: colors.warningTint },
    danger: { text: colors.dangerText, tint: colors.dangerTint },
    dangerSolid: { text: colors.onAccent, tint: colors.danger },
    violet: { text: colors.violetText, tint: colors.violetTint },
    teal: { text: colors.tealText, tint: colors.tealTint },
    ...solidSeverityTones,
    ...(isDark ? darkSeverityTones : lightSeverityTones),
  };
}

export type Tone = keyof ReturnType<typeof createTones>;
