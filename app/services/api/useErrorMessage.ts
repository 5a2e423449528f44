import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/app/components/Icon';
import { showToast } from '@/app/components/toast';
import type { ApiErrorKind } from '@/types/apiError';

import { toApiError } from './errors';

export interface ErrorMessage {
  title: string;
  message: string;
  /** Absent where a general alert suits the cause. */
  icon?: IconName;
}

const ERROR_ICONS: Partial<Record<ApiErrorKind, IconName>> = {
  offline: 'cloud-offline-outline',
  timeout: 'cloud-offline-outline',
  forbidden: 'lock-closed-outline',
};

/** Server error codes that say more than their HTTP status. */
const DESCRIBED_CODES = [
  'invalid_code',
  'email_domain_not_allowed',
  'mail_failed',
  'quota_exceeded',
  'run_accepted',
  'unknown_join_code',
  'removed_from_room',
  'room_closed',
  'room_paused',
  'not_aligned',
  'anchor_changed',
  'unknown_email',
  'last_admin',
  'not_empty',
] as const;

/** Translates any thrown value into a cause and a next step. */
export function useErrorMessage(): (error: unknown) => ErrorMessage {
  const { t } = useTranslation('sync');
  return useCallback(
    (error) => {
      const { kind, code } = toApiError(error);
      const key = DESCRIBED_CODES.find((describedCode) => describedCode === code) ?? kind;
      return {
        title: t(`errors.${key}.title`),
        message: t(`errors.${key}.message`),
        icon: ERROR_ICONS[kind],
      };
    },
    [t],
  );
}

/** Returns a rejection handler that shows the error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => {
      const { title, message } = getErrorMessage(error);
      showToast('error', `${title}\n${message}`);
    },
    [getErrorMessage],
  );
}
