import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { ListGroup } from '@/app/components/ListGroup';
import { Screen } from '@/app/components/Screen';
import { LoadState } from '@/app/features/rooms/LoadState';
import { OfflineBanner } from '@/app/features/rooms/OfflineBanner';
import { toLoadable } from '@/app/features/rooms/toLoadable';
import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';

import { manageApi, REFETCH_ON_MOUNT } from './manageApi';
import { NewOrganizationButton } from './NewOrganizationButton';
import { OrganizationRow } from './OrganizationRow';

export function ManageScreen(): ReactElement {
  const { t } = useTranslation('manage');
  const query = toLoadable(manageApi.useListOrganizationsQuery(undefined, REFETCH_ON_MOUNT));
  const organizations = query.data;
  return (
    <Screen title={t('title')} footer={organizations && <NewOrganizationButton />} {...usePullToRefresh()}>
      {organizations ? <OfflineBanner /> : <LoadState {...query} />}
      {organizations?.length === 0 && (
        <EmptyState icon="school-outline" title={t('empty.title')} message={t('empty.message')} />
      )}
      {organizations
        ?.filter(({ kind }) => kind === 'school')
        .map((school) => (
          <ListGroup key={school.id}>
            {[school, ...organizations.filter(({ parentId }) => parentId === school.id)].map(
              (organization) => (
                <OrganizationRow key={organization.id} organization={organization} />
              ),
            )}
          </ListGroup>
        ))}
    </Screen>
  );
}
