/** The props of a text input for an address, a token or a key. */
export const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;
