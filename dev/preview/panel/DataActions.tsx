import type { ReactElement } from 'react';

import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { selectHasProfile } from '@/app/features/account/accountSlice';
import { continueWithoutAccount } from '@/app/features/account/accountThunks';
import { updateConnectivity } from '@/app/features/sync/syncThunks';
import { loadStoredState } from '@/app/store/loadStoredState';
import { createStore } from '@/app/store/store';
import type { Services } from '@/types/services';

import { addSampleRuns } from '../sampleRuns';
import { FILE_CACHE_NAME } from '../services/fileStore';

interface DataActionsProps {
  services: Services;
  onRestart(): void;
}

export function DataActions({ services, onRestart }: DataActionsProps): ReactElement {
  async function addSampleData(): Promise<void> {
    const { dispatch, getState } = createStore(services);
    // Only the app in the frame may upload.
    await dispatch(updateConnectivity({ isOnline: false, isMetered: false }));
    await dispatch(loadStoredState());
    if (!selectHasProfile(getState())) await dispatch(continueWithoutAccount());
    await dispatch(addSampleRuns());
    onRestart();
  }

  async function eraseStorage(): Promise<void> {
    localStorage.clear();
    await caches.delete(FILE_CACHE_NAME);
    window.location.reload();
  }

  return (
    <ListGroup>
      <ListRow icon="albums-outline" title="Add sample runs" onPress={addSampleData} />
      <ListRow icon="refresh" title="Restart the app" onPress={onRestart} />
      <ListRow icon="trash-outline" tone="danger" title="Erase the phone" onPress={eraseStorage} />
    </ListGroup>
  );
}
