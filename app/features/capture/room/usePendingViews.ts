import { useEffect } from 'react';

import { useRealtimeClient } from '@/app/features/rooms/RealtimeProvider';
import { useServices } from '@/app/services/ServicesProvider';
import { useAppDispatch } from '@/app/store/hooks';

import { attachPendingViews } from './pendingViews';

/** Attaches waiting views when their run arrives, and after each connection, which may have missed it. */
export function usePendingViews(): void {
  const client = useRealtimeClient();
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  useEffect(
    () =>
      client?.subscribe((message) => {
        if (message.type !== 'ready' && message.type !== 'run:changed') return;
        dispatch(attachPendingViews(message.type === 'run:changed' ? message.runId : undefined)).catch(
          (error: unknown) => crashReporter.reportError(error),
        );
      }),
    [client, dispatch, crashReporter],
  );
}
