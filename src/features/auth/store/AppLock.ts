import { createStore } from 'zustand';

import type { AppState, BiometricsService, KeyValueStore } from '../../../services/types';

export const LOCK_AFTER_BACKGROUND_MS = 5 * 60 * 1000;

const ENABLED_KEY = 'biometricUnlock';

interface AppLockState {
  isLoaded: boolean;
  isEnabled: boolean;
  isLocked: boolean;
  appState: AppState;
}

/** The biometric unlock setting of this device, and whether the app is locked now. */
export class AppLock {
  readonly store = createStore<AppLockState>(() => ({
    isLoaded: false,
    isEnabled: false,
    isLocked: false,
    appState: 'active',
  }));
  private backgroundedAt?: number;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly biometrics: BiometricsService,
  ) {}

  /** Locks the app if biometric unlock is on, or if the setting cannot be read. */
  async load(): Promise<void> {
    const isEnabled = await this.storage.getItem(ENABLED_KEY).then(
      (value) => value !== null,
      () => true,
    );
    this.store.setState({ isLoaded: true, isEnabled, isLocked: isEnabled });
  }

  handleAppState(appState: AppState): void {
    if (appState === 'background') this.backgroundedAt ??= Date.now();
    if (appState !== 'active') return this.store.setState({ appState });

    const elapsedMs = this.backgroundedAt === undefined ? 0 : Date.now() - this.backgroundedAt;
    // A negative interval means that the clock was set back.
    const hasExpired = elapsedMs >= LOCK_AFTER_BACKGROUND_MS || elapsedMs < 0;
    this.backgroundedAt = undefined;
    this.store.setState(({ isEnabled, isLocked }) => ({
      appState,
      isLocked: isLocked || (isEnabled && hasExpired),
    }));
  }

  unlock(): void {
    this.backgroundedAt = undefined;
    this.store.setState({ isLocked: false });
  }

  /** Stores `confirmationSecret` behind biometrics. Resolves to false when the prompt does not succeed. */
  async enable(confirmationSecret: string): Promise<boolean> {
    if (!(await this.biometrics.storeSecret(confirmationSecret, 'Turn on biometric unlock'))) return false;
    await this.storage.setItem(ENABLED_KEY, 'true');
    this.store.setState({ isEnabled: true });
    return true;
  }

  async disable(): Promise<void> {
    await this.storage.removeItem(ENABLED_KEY);
    this.store.setState({ isEnabled: false });
    await this.biometrics.deleteSecret();
  }
}
