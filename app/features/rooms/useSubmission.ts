import { useState } from 'react';

import { toApiError } from '@/app/services/api/errors';
import { type ErrorMessage, useErrorMessage } from '@/app/services/api/useErrorMessage';
import type { ApiError } from '@/types/apiError';

interface FormSubmission {
  /** Runs `save`, and keeps its failure for the form to show. */
  attemptSave(save: () => Promise<unknown>): Promise<void>;
  failure: ErrorMessage | null;
  clearFailure(): void;
}

export function useSubmission(): FormSubmission {
  const getErrorMessage = useErrorMessage();
  const [error, setError] = useState<ApiError | null>(null);

  async function attemptSave(save: () => Promise<unknown>): Promise<void> {
    setError(null);
    await save().catch((cause: unknown) => setError(toApiError(cause)));
  }

  return { attemptSave, failure: error && getErrorMessage(error), clearFailure: () => setError(null) };
}
