import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import type { Adapters, HapticEffect } from '../../types/adapters';
import { createTaskQueue } from '../taskQueue';
import { sqliteDatabase } from './sqliteDatabase';
import { systemClock } from './systemClock';

const ID_BYTE_COUNT = 8;
const KEEP_AWAKE_TAG = 'reading';

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function ignoreRejection(request: Promise<void>): void {
  request.catch(() => undefined);
}

// A release that overtook a pending request would leave the wake lock held.
const enqueueWakeLockRequest = createTaskQueue();

/** The adapters whose libraries support Android, iOS and the web. */
export const universalAdapters = {
  database: sqliteDatabase,
  settingsStore: AsyncStorage,
  clock: systemClock,
  network: {
    // `isConnected` is false for an unknown network type too, where a download may still succeed.
    isOffline: () =>
      getNetworkStateAsync().then(
        ({ type }) => type === NetworkStateType.NONE,
        () => false,
      ),
  },
  crypto: {
    createId: () => formatHex(getRandomValues(new Uint8Array(ID_BYTE_COUNT))),
    computeSha256: async (bytes) => formatHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
  },
  keepAwake: {
    activate: () => ignoreRejection(enqueueWakeLockRequest(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG))),
    deactivate: () => ignoreRejection(enqueueWakeLockRequest(() => deactivateKeepAwake(KEEP_AWAKE_TAG))),
  },
  orientation: {
    lockLandscape: () => ignoreRejection(lockAsync(OrientationLock.LANDSCAPE)),
    unlock: () => ignoreRejection(unlockAsync()),
  },
  haptics: {
    playEffect: (effect) => ignoreRejection(HAPTIC_EFFECTS[effect]()),
  },
} satisfies Partial<Adapters>;
