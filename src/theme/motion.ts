export const durationsMs = { indicator: 180, sheetIn: 300, sheetOut: 200, stateChange: 200, newRow: 250 } as const;

/** A style for a Reanimated view. It changes only the opacity, so it also runs under Reduce Motion. */
export function createFadeIn(durationMs: number) {
  return { animationName: { from: { opacity: 0 } }, animationDuration: durationMs };
}
