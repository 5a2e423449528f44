import { useState } from 'react';

import { type ErrorMessage, useErrorMessage } from '@/app/services/api/useErrorMessage';

interface FormSubmission {
  /** Runs `save`, and keeps its failure for the form to show. */
  attemptSave(save: () => Promise<unknown>): Promise<void>;
  failure: ErrorMessage | null;
  clearFailure(): void;
}

export function useSubmission(): FormSubmission {
  const getErrorMessage = useErrorMessage();
  const [failure, setFailure] = useState<ErrorMessage | null>(null);

  async function attemptSave(save: () => Promise<unknown>): Promise<void> {
    setFailure(null);
    await save().catch((error: unknown) => setFailure(getErrorMessage(error)));
  }

  return { attemptSave, failure, clearFailure: () => setFailure(null) };
}
