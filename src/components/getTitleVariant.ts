import type { TextVariant } from '../theme';

const MAX_TITLE_LENGTH = 28;

/** A long name gets a smaller style, so that it does not fill its card. */
export function getTitleVariant(name: string): TextVariant {
  return name.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
}
