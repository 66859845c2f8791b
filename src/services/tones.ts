import type { AlertTone } from './alerts';

interface ToneDefinition {
  label: string;
  description: string;
  asset: number;
}

/** In ascending order of urgency. scripts/synthesizeTones.mjs writes the files. */
export const TONES: Record<AlertTone, ToneDefinition> = {
  drop: { label: 'Drop', description: 'One soft note', asset: require('../../assets/tones/tone_drop.wav') as number },
  chime: { label: 'Chime', description: 'Two bells', asset: require('../../assets/tones/tone_chime.wav') as number },
  ripple: {
    label: 'Ripple',
    description: 'Four rising notes, twice',
    asset: require('../../assets/tones/tone_ripple.wav') as number,
  },
  pulse: {
    label: 'Pulse',
    description: 'Quick beeps in threes',
    asset: require('../../assets/tones/tone_pulse.wav') as number,
  },
  beacon: {
    label: 'Beacon',
    description: 'Loud, high and low in turn',
    asset: require('../../assets/tones/tone_beacon.wav') as number,
  },
  siren: {
    label: 'Siren',
    description: 'The loudest, for 6 seconds',
    asset: require('../../assets/tones/tone_siren.wav') as number,
  },
};

export const TONE_NAMES = Object.keys(TONES) as AlertTone[];
