import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { useConfirm } from '@/app/components/ConfirmProvider';
import type { Dependencies, RootState } from '@/app/store/types';
import { useAction } from '@/app/store/useAction';

type Request = ThunkAction<{ unwrap(): Promise<unknown> }, RootState, Dependencies, UnknownAction>;
type ConfirmOptions = Parameters<ReturnType<typeof useConfirm>>[0];

interface RequestSender {
  /** Shows `confirmation` first. Resolves to false when the user declines, or after showing a failure. */
  sendRequest(request: Request, confirmation?: ConfirmOptions): Promise<boolean>;
  isPending: boolean;
}

/** Sends the result of an endpoint's `initiate`. */
export function useRequest(): RequestSender {
  const confirm = useConfirm();
  const { runThunk, isPending } = useAction();

  async function sendRequest(request: Request, confirmation?: ConfirmOptions): Promise<boolean> {
    if (confirmation && !(await confirm(confirmation))) return false;
    return runThunk((dispatch) => dispatch(request).unwrap());
  }

  return { sendRequest, isPending };
}
