import type { ReactElement } from 'react';

import { Banner } from '@/app/components/Banner';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';

/** Empty while `error` is null. */
export function RequestErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error === null ? null : <Banner tone="danger" {...getErrorMessage(error)} />;
}
