import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from './TextPromptSheet';

const MAX_COMMENT_LENGTH = 1000;

interface RejectSheetProps {
  isVisible: boolean;
  title?: string;
  /** Resolves to whether the run was rejected. */
  onSubmit(comment: string): Promise<boolean>;
  onClose(): void;
}

/** Asks for the comment that goes with a run's rejection. */
export function RejectSheet({ title, ...props }: RejectSheetProps): ReactElement {
  const { t } = useTranslation('runs');
  return (
    <TextPromptSheet
      {...props}
      title={title ?? t('review.rejectTitle')}
      field={{
        label: t('review.comment'),
        hint: t('review.commentHint'),
        multiline: true,
        maxLength: MAX_COMMENT_LENGTH,
      }}
      action={{ label: t('review.reject'), variant: 'danger' }}
    />
  );
}
