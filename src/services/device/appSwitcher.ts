import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherService } from '../types';

export const deviceAppSwitcher: AppSwitcherService = {
  async setContentHidden(isHidden) {
    // iOS takes its snapshot after the `inactive` state, when the app's own cover is already drawn.
    if (Platform.OS !== 'android') return;
    await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
