import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/app/components/Avatar';
import { Card } from '@/app/components/Card';
import { EmptyState } from '@/app/components/EmptyState';
import { ListRow } from '@/app/components/ListRow';
import { PagedListGroup } from '@/app/components/PagedListGroup';
import { ProgressBar } from '@/app/components/ProgressBar';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Text } from '@/app/components/Text';
import type { Submission } from '@/types/room';

/** Those who need a reminder come first. */
const STATUS_ORDER: Submission['status'][] = ['notSubmitted', 'rejected', 'submitted', 'accepted'];

function SubmissionRow({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation(['manage', 'rooms']);
  const { displayName, roomNames, runCount } = submission;
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName || t('rooms:members.unnamed')}
      subtitle={roomNames.join(' · ') || t('submissions.noRoom')}
      value={runCount > 0 ? t('submissions.runCount', { count: runCount }) : undefined}
    />
  );
}

export function SubmissionList({ submissions }: { submissions: Submission[] }): ReactElement {
  const { t } = useTranslation('manage', { keyPrefix: 'submissions' });
  if (submissions.length === 0)
    return <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} />;

  const submittedCount = submissions.filter(
    ({ status }) => status === 'submitted' || status === 'accepted',
  ).length;
  const progress = t('progress', { submitted: submittedCount, total: submissions.length });
  return (
    <>
      <Card>
        <Text variant="bodyStrong">{progress}</Text>
        <ProgressBar fraction={submittedCount / submissions.length} label={progress} />
      </Card>
      {STATUS_ORDER.map((status) => {
        const group = submissions.filter((submission) => submission.status === status);
        return (
          group.length > 0 && (
            <Fragment key={status}>
              <SectionHeader title={t(`statuses.${status}`, { count: group.length })} />
              <PagedListGroup
                items={group}
                renderRow={(submission) => <SubmissionRow key={submission.userId} submission={submission} />}
              />
            </Fragment>
          )
        );
      })}
    </>
  );
}
