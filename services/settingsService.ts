import { clampValue } from '../rules/numbers';
import type { Settings } from '../types/records';
import type { SettingsStoreAdapter } from '../types/adapters';
import type { ChangeEvents, SettingsService } from '../types/services';
import { createTaskQueue } from './taskQueue';

const STORAGE_KEY = 'tentlight.settings';

export const MIN_TEXT_SCALE = 0.8;
export const MAX_TEXT_SCALE = 2;
export const DEFAULT_SETTINGS: Settings = { textScale: 1, hapticsEnabled: true, activeFamilyId: null };

/** Replaces each missing or mistyped value with its default, and clamps `textScale`. */
function sanitizeSettings({ textScale, hapticsEnabled, activeFamilyId }: Partial<Settings>): Settings {
  return {
    textScale:
      typeof textScale === 'number' && !Number.isNaN(textScale)
        ? clampValue(textScale, MIN_TEXT_SCALE, MAX_TEXT_SCALE)
        : DEFAULT_SETTINGS.textScale,
    hapticsEnabled: typeof hapticsEnabled === 'boolean' ? hapticsEnabled : DEFAULT_SETTINGS.hapticsEnabled,
    activeFamilyId: typeof activeFamilyId === 'string' ? activeFamilyId : DEFAULT_SETTINGS.activeFamilyId,
  };
}

async function loadSettings(store: SettingsStoreAdapter): Promise<Settings> {
  try {
    return sanitizeSettings(JSON.parse((await store.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    // Unreadable preferences must not block access to the records in the database.
    return DEFAULT_SETTINGS;
  }
}

export async function createSettingsService(
  store: SettingsStoreAdapter,
  events: ChangeEvents,
): Promise<SettingsService> {
  let settings = await loadSettings(store);
  const enqueue = createTaskQueue();
  return {
    getSettings: () => settings,
    updateSettings: (changes) =>
      enqueue(async () => {
        const updatedSettings = sanitizeSettings({ ...settings, ...changes });
        await store.setItem(STORAGE_KEY, JSON.stringify(updatedSettings));
        settings = updatedSettings;
        events.emit('settings');
      }),
  };
}
