import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { ListGroup } from '@/app/components/ListGroup';
import { Screen } from '@/app/components/Screen';
import { SectionHeader } from '@/app/components/SectionHeader';
import { LoadState } from '@/app/features/rooms/LoadState';
import { OfflineBanner } from '@/app/features/rooms/OfflineBanner';
import { toLoadable } from '@/app/features/rooms/toLoadable';
import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';
import type { OrganizationSummary } from '@/types/room';

import { manageApi, REFETCH_ON_MOUNT } from './manageApi';
import { NewOrganizationButton } from './NewOrganizationButton';
import { OrganizationRow } from './OrganizationRow';
import { TaskRow } from './TaskRow';

const RECENT_TASK_COUNT = 3;

/** A shortcut: each task is also listed in its class, which reports a failed request. */
function RecentTasks(): ReactElement | null {
  const { t } = useTranslation('manage');
  const tasks = manageApi.useListTasksQuery({}, REFETCH_ON_MOUNT).currentData ?? [];
  if (tasks.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('recentTasks')} />
      <ListGroup>
        {tasks.slice(0, RECENT_TASK_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} showsClass />
        ))}
      </ListGroup>
    </>
  );
}

function SchoolList({ organizations }: { organizations: OrganizationSummary[] }): ReactElement {
  const { t } = useTranslation('manage');
  if (organizations.length === 0) {
    return <EmptyState icon="school-outline" title={t('empty.title')} message={t('empty.message')} />;
  }
  const schools = organizations.filter(({ kind }) => kind === 'school');
  return (
    <>
      <SectionHeader title={t('organizations')} />
      {schools.map((school) => (
        <ListGroup key={school.id}>
          {[school, ...organizations.filter(({ parentId }) => parentId === school.id)].map((organization) => (
            <OrganizationRow key={organization.id} organization={organization} />
          ))}
        </ListGroup>
      ))}
      <RecentTasks />
    </>
  );
}

export function ManageScreen(): ReactElement {
  const { t } = useTranslation('manage');
  const query = toLoadable(manageApi.useListOrganizationsQuery(undefined, REFETCH_ON_MOUNT));
  const organizations = query.data;
  const footer = organizations && (
    <NewOrganizationButton variant={organizations.length === 0 ? 'primary' : 'secondary'} />
  );
  return (
    <Screen title={t('title')} footer={footer} {...usePullToRefresh()}>
      {organizations && <OfflineBanner />}
      {organizations ? <SchoolList organizations={organizations} /> : <LoadState {...query} />}
    </Screen>
  );
}
