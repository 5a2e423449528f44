import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ListGroup } from '@/app/components/ListGroup';
import { Screen } from '@/app/components/Screen';
import { SectionHeader } from '@/app/components/SectionHeader';
import { LoadState } from '@/app/features/rooms/LoadState';
import { OfflineBanner } from '@/app/features/rooms/OfflineBanner';
import { toLoadable } from '@/app/features/rooms/toLoadable';
import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';
import type { OrganizationDetail } from '@/types/room';

import { manageApi, REFETCH_ON_MOUNT } from './manageApi';
import { NewOrganizationButton } from './NewOrganizationButton';
import { OrganizationMembers } from './OrganizationMembers';
import { OrganizationMenu } from './OrganizationMenu';
import { OrganizationRow } from './OrganizationRow';
import { TaskRow } from './TaskRow';

function ClassList({ school }: { school: OrganizationDetail }): ReactElement {
  const { t } = useTranslation('manage');
  if (school.classes.length === 0)
    return (
      <Banner
        tone="neutral"
        icon="school-outline"
        title={t('school.noClasses')}
        message={t('school.classesHint')}
      />
    );
  return (
    <ListGroup>
      {school.classes.map((schoolClass) => (
        <OrganizationRow key={schoolClass.id} organization={schoolClass} />
      ))}
    </ListGroup>
  );
}

function TaskList({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('manage');
  const tasks = toLoadable(manageApi.useListTasksQuery({ classId }, REFETCH_ON_MOUNT));
  if (!tasks.data) return <LoadState {...tasks} />;
  if (tasks.data.length === 0)
    return (
      <Banner
        tone="neutral"
        icon="clipboard-outline"
        title={t('class.noTasks')}
        message={t('class.tasksHint')}
      />
    );
  return (
    <ListGroup>
      {tasks.data.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </ListGroup>
  );
}

/** A school with its classes, or a class with its tasks. */
export function OrganizationScreen(): ReactElement {
  const { t } = useTranslation('manage');
  const { organizationId } = useLocalSearchParams<{ organizationId: string }>();
  const query = toLoadable(manageApi.useGetOrganizationQuery({ organizationId }, REFETCH_ON_MOUNT));
  const pullToRefresh = usePullToRefresh();
  const organization = query.data;
  if (!organization) {
    return (
      <Screen title={t('title')}>
        <LoadState {...query} />
      </Screen>
    );
  }

  const isSchool = organization.kind === 'school';
  const footer = isSchool
    ? organization.isMember && <NewOrganizationButton schoolId={organizationId} />
    : organization.canManage && (
        <Button
          icon="add"
          label={t('task.new')}
          onPress={() => router.push({ pathname: '/manage/tasks/new', params: { classId: organizationId } })}
        />
      );
  return (
    <Screen
      title={organization.name}
      subtitle={organization.parentName ?? t('school.kind')}
      headerActions={<OrganizationMenu organization={organization} />}
      footer={footer}
      {...pullToRefresh}
    >
      <OfflineBanner />
      <SectionHeader title={t(isSchool ? 'school.classes' : 'class.tasks')} />
      {isSchool ? <ClassList school={organization} /> : <TaskList classId={organizationId} />}
      {organization.canManage && <OrganizationMembers organization={organization} />}
    </Screen>
  );
}
