import fc from 'fast-check';

import { buildWaveform, WAVEFORM_BAR_COUNT } from './waveform';

test('fits the contract for a recording of any length', () => {
  const property = fc.property(fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { size: 'large' }), (levels) => {
    const validBars = buildWaveform(levels).filter((bar) => Number.isInteger(bar) && bar >= 0 && bar <= 100);

    expect(validBars).toHaveLength(WAVEFORM_BAR_COUNT);
  });
  fc.assert(property, { seed: 1 });
});
