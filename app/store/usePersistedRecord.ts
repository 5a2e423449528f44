import { useCallback, useEffect, useState } from 'react';

import { selectProfileKey } from '@/app/features/account/accountSlice';

import { useAppDispatch, useAppSelector } from './hooks';
import type { PersistedRecord } from './persistedRecord';

interface PersistedRecordState<Value> {
  value: Value | null;
  isLoading: boolean;
  save(value: Value): Promise<void>;
}

/** Reads `record` on mount and when the profile changes. A failed read gives null. */
export function usePersistedRecord<Value>(record: PersistedRecord<Value>): PersistedRecordState<Value> {
  const dispatch = useAppDispatch();
  const profileKey = useAppSelector(selectProfileKey);
  const [loaded, setLoaded] = useState<{ profileKey: string; value: Value | null } | null>(null);

  useEffect(() => {
    let isMounted = true;
    void dispatch(record.load())
      .catch(() => null)
      .then((value) => isMounted && setLoaded({ profileKey, value }));
    return () => {
      isMounted = false;
    };
  }, [dispatch, record, profileKey]);

  const save = useCallback(
    async (value: Value) => {
      await dispatch(record.save(value));
      setLoaded({ profileKey, value });
    },
    [dispatch, record, profileKey],
  );

  const isLoading = loaded?.profileKey !== profileKey;
  return { value: isLoading ? null : loaded.value, isLoading, save };
}
