import { useState } from 'react';

import { baseApi } from '@/app/services/api/baseApi';
import { useAppDispatch } from '@/app/store/hooks';

import { synchronizeLibrary } from './syncThunks';

/** A long upload goes on after the spinner has gone. */
const MAX_SPINNER_DURATION_MS = 3000;

/** Refetches the server data on screen, and synchronises the library. */
export function usePullToRefresh(): { isRefreshing: boolean; onRefresh(): void } {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    dispatch(baseApi.internalActions.onFocus());
    const timeout = new Promise((resolve) => setTimeout(resolve, MAX_SPINNER_DURATION_MS));
    void Promise.race([dispatch(synchronizeLibrary()), timeout]).then(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh: handleRefresh };
}
