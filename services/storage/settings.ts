import { createStore } from 'zustand';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/core/model/settings';
import type { Notices } from '@/services/notices';

import { keyOf } from './disk';
import { onWriteElsewhere } from './otherTabs';
import { createSingleRecord } from './singleRecord';
import type { Storage } from './types';

export async function openSettings(notices: Notices): Promise<Storage['settings']> {
  const record = createSingleRecord<Settings>({
    name: 'settings',
    // Loose, so that a setting added by a later release survives a save by this one.
    schema: settingsSchema.loose(),
    fallback: DEFAULT_SETTINGS,
    notices,
    failureText: "Couldn't save your settings",
  });
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  // Only what was changed is written, over what is stored, so that two tabs don't undo each other.
  let unsaved: Partial<Settings> = {};

  const reload = () =>
    record.read().then(
      (stored) => store.setState(settingsSchema.parse(stored)),
      () => notices.show({ text: "Couldn't read your settings" }),
    );
  await reload();
  onWriteElsewhere((key) => key.startsWith(keyOf('settings')) && void reload());

  return {
    store,
    update(changes) {
      store.setState(changes);
      const saving = (unsaved = { ...unsaved, ...changes });
      record.write(
        (stored) => ({ ...stored, ...saving }),
        () => (unsaved = {}),
      );
    },
  };
}
