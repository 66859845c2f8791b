import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../test/interactions';
import { renderWithProviders } from '../../test/render';
import { ActionButton } from './ActionButton';
import { ModalSheet } from './ModalSheet';
import { useSheetCompletion } from './useSheetCompletion';

const CLOSE_CONFIRMATION = { title: 'Close without copying?', confirmLabel: 'Close anyway', cancelLabel: 'Stay' };

function GuardedSheet({ onClose, onDone }: { onClose: () => void; onDone: () => void }) {
  const { sheetProps, closeSheetBefore } = useSheetCompletion(onClose);
  return (
    <ModalSheet title="Secret" closeConfirmation={CLOSE_CONFIRMATION} {...sheetProps}>
      <ActionButton label="Done" onPress={() => closeSheetBefore(onDone)} />
    </ModalSheet>
  );
}

/** Returns the list to which the sheet appends the name of each callback that it calls. */
async function renderGuardedSheet(): Promise<string[]> {
  const calls: string[] = [];
  await renderWithProviders(<GuardedSheet onClose={() => calls.push('onClose')} onDone={() => calls.push('onDone')} />);
  return calls;
}

test('asks the closeConfirmation question instead of closing', async () => {
  const calls = await renderGuardedSheet();

  await pressButton('Close');

  expect(await screen.findByText('Close without copying?')).toBeOnTheScreen();
  expect(calls).toEqual([]);
});

test('closes once the question is confirmed', async () => {
  const calls = await renderGuardedSheet();

  await pressButton('Close');
  await pressButton('Close anyway');

  await waitFor(() => expect(calls).toEqual(['onClose']));
});

test('closeSheetBefore closes without the question, then runs the action', async () => {
  const calls = await renderGuardedSheet();

  await pressButton('Done');

  await waitFor(() => expect(calls).toEqual(['onClose', 'onDone']));
});
