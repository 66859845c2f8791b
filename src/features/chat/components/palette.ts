import type { ColorName } from '../../../theme';
import type { ThreadMessage } from '../types';

export interface BubblePalette {
  background: ColorName;
  text: ColorName;
  secondaryText: ColorName;
  /** Links, mentions and controls. */
  emphasis: ColorName;
  /** A filled control, and its icon. */
  control: ColorName;
  onControl: ColorName;
}

export const SURFACE_PALETTE: BubblePalette = {
  background: 'surface',
  text: 'textPrimary',
  secondaryText: 'textSecondary',
  emphasis: 'accentText',
  control: 'accent',
  onControl: 'onAccent',
};

const OUTGOING_PALETTE: BubblePalette = { ...SURFACE_PALETTE, background: 'accentTint' };

const OWN_PALETTE: BubblePalette = {
  background: 'accent',
  text: 'onAccent',
  secondaryText: 'onAccent',
  emphasis: 'onAccent',
  control: 'onAccent',
  onControl: 'accent',
};

/** Cards and call-outs keep the surface color for their sender too, because their status colors need it. */
export function getPalette(message: ThreadMessage, isOwn: boolean): BubblePalette {
  if (!isOwn || message.deleted || message.cardRef) return SURFACE_PALETTE;
  if (message.outgoing) return OUTGOING_PALETTE;
  return message.teamCall ? SURFACE_PALETTE : OWN_PALETTE;
}
