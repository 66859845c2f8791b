import { render, screen } from '@testing-library/react-native';
import { useKeyboardState, type IKeyboardState } from 'react-native-keyboard-controller';

import { OverlayHost } from './OverlayHost';

test.each([
  [true, 300],
  [false, 0],
])('with a keyboard whose isVisible is %s, toasts rise by %i', (isVisible, expectedOffset) => {
  const keyboardState = { isVisible, height: 300 } as IKeyboardState;
  jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue?.(keyboardState));

  render(<OverlayHost />);

  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: expectedOffset });
});
