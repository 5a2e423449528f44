import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/app/components/ListRow';
import { IconTile } from '@/app/features/rooms/IconTile';
import type { OrganizationSummary } from '@/types/room';

export function OrganizationRow({ organization }: { organization: OrganizationSummary }): ReactElement {
  const { t } = useTranslation(['manage', 'rooms']);
  const { id, kind, name, memberCount, canManage } = organization;
  const details = [
    t(`${kind}.kind`),
    t('rooms:memberCount', { count: memberCount }),
    canManage && t('members.admin'),
  ];
  return (
    <ListRow
      leading={
        kind === 'school' ? (
          <IconTile icon="business-outline" tone="neutral" />
        ) : (
          <IconTile icon="school-outline" />
        )
      }
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => router.push(`/manage/${id}`)}
    />
  );
}
