import { definePersistedRecord } from '@/app/store/persistedRecord';
import type { AppThunk } from '@/app/store/types';

import { selectSettings, type Settings, settingsChanged, settingsSchema } from './settingsSlice';

const settingsRecord = definePersistedRecord({
  name: 'settings',
  version: 1,
  scope: 'device',
  schema: settingsSchema,
});

export function loadSettings(): AppThunk {
  return async (dispatch) => {
    dispatch(settingsChanged((await dispatch(settingsRecord.load())) ?? {}));
  };
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, getState) => {
    dispatch(settingsChanged(changes));
    await dispatch(settingsRecord.save(selectSettings(getState())));
  };
}
