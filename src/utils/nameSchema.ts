import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

/** The name of a source, a listener or a team. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);
