import { useState } from 'react';

import { useErrorToast } from '@/app/services/api/useErrorMessage';

import { useAppDispatch } from './hooks';
import type { AppThunk } from './types';

interface Action {
  /** Resolves to false, after showing the cause, when `thunk` fails. */
  runThunk(thunk: AppThunk<unknown>): Promise<boolean>;
  isPending: boolean;
}

/** Runs a thunk that the user asked for, and shows its failure. */
export function useAction(): Action {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [isPending, setIsPending] = useState(false);

  async function runThunk(thunk: AppThunk<unknown>): Promise<boolean> {
    setIsPending(true);
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      showError(error);
      return false;
    } finally {
      setIsPending(false);
    }
  }

  return { runThunk, isPending };
}
