import { restoreProfile } from '@/app/features/account/profileThunks';
import { loadSettings } from '@/app/features/settings/updateSettings';

import type { AppThunk } from './types';

/** Restores the settings and the profile. Its cost does not depend on the number of stored runs. */
export function loadStoredState(): AppThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(loadSettings()), dispatch(restoreProfile())]);
  };
}
