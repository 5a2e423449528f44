import { useErrorToast } from '@/app/services/api/useErrorMessage';

import { type RunReview, serverApi } from '../store/serverApi';

interface RunReviewer {
  /** Resolves to whether the server stored the decision; a toast shows a failure. */
  submitReview(review: RunReview): Promise<boolean>;
  isSubmitting: boolean;
}

export function useRunReview(): RunReviewer {
  const showErrorToast = useErrorToast();
  const [reviewRun, { isLoading }] = serverApi.useReviewRunMutation();

  async function submitReview(review: RunReview): Promise<boolean> {
    const { error } = await reviewRun(review);
    if (error) showErrorToast(error);
    return !error;
  }

  return { submitReview, isSubmitting: isLoading };
}
