import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/app/components/toast';
import { useAppDispatch } from '@/app/store/hooks';
import type { PairingAddress } from '@/utils/formats/pairingAddress';

import { fetchWorkstationStatus, type WorkstationStatus } from './pairingRequests';
import { type SendProgress, sendReplay } from './sendReplay';

export type SendState =
  | ({ kind: 'sending' } & SendProgress)
  | { kind: 'unavailable'; status: WorkstationStatus }
  | { kind: 'failed'; error: unknown };

interface ReplaySender {
  /** Null while idle. */
  state: SendState | null;
  startSending(address: PairingAddress): Promise<void>;
  /** Stops after the request in progress, or dismisses a failure. */
  cancelSending(): void;
}

export function useReplaySender(runId: string): ReplaySender {
  const { t } = useTranslation('streaming');
  const dispatch = useAppDispatch();
  const [state, setState] = useState<SendState | null>(null);
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function startSending(address: PairingAddress): Promise<void> {
    const { signal } = (abortController.current = new AbortController());
    const updateState = (nextState: SendState | null): void => {
      if (!signal.aborted) setState(nextState);
    };
    const onProgress = (progress: SendProgress): void => updateState({ kind: 'sending', ...progress });

    onProgress({ stage: 'track', fraction: 0 });
    const status = await fetchWorkstationStatus(address);
    if (status !== 'connected' || signal.aborted) return updateState({ kind: 'unavailable', status });
    try {
      await dispatch(sendReplay(address, runId, { signal, onProgress }));
    } catch (error) {
      // The error may also come from this phone's storage or from the account's server.
      const latestStatus = await fetchWorkstationStatus(address);
      return updateState(
        latestStatus === 'connected'
          ? { kind: 'failed', error }
          : { kind: 'unavailable', status: latestStatus },
      );
    }
    updateState(null);
    if (!signal.aborted) showToast('success', t('send.done'));
  }

  function cancelSending(): void {
    abortController.current?.abort();
    setState(null);
  }

  return { state, startSending, cancelSending };
}
