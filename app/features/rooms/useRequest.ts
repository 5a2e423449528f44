import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { useConfirm } from '@/app/components/ConfirmProvider';
import type { Dependencies, RootState } from '@/app/store/types';
import { useAction } from '@/app/store/useAction';

type Request = ThunkAction<{ unwrap(): Promise<unknown> }, RootState, Dependencies, UnknownAction>;
type Question = Parameters<ReturnType<typeof useConfirm>>[0];

interface RequestSender {
  /** Asks `question` first. Resolves to false when the user declines, or after showing a failure. */
  send(request: Request, question?: Question): Promise<boolean>;
  isPending: boolean;
}

/** Sends the result of an endpoint's `initiate`. */
export function useRequest(): RequestSender {
  const confirm = useConfirm();
  const { runThunk, isPending } = useAction();

  async function send(request: Request, question?: Question): Promise<boolean> {
    if (question && !(await confirm(question))) return false;
    return runThunk((dispatch) => dispatch(request).unwrap());
  }

  return { send, isPending };
}
