import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/app/components/Button';
import { NameSheet } from '@/app/features/rooms/NameSheet';

import { manageApi } from './manageApi';

interface NewOrganizationButtonProps extends Pick<ButtonProps, 'variant'> {
  schoolId?: string;
}

/** Creates a class in `schoolId`, or a school without one, and opens it. */
export function NewOrganizationButton({ schoolId, variant }: NewOrganizationButtonProps): ReactElement {
  const { t } = useTranslation('manage');
  const [createOrganization] = manageApi.useCreateOrganizationMutation();
  const [isNaming, setIsNaming] = useState(false);
  const kind = schoolId ? 'class' : 'school';

  async function saveOrganization(name: string): Promise<void> {
    const { id } = await createOrganization({ kind, name, parentId: schoolId }).unwrap();
    router.push(`/manage/${id}`);
  }

  return (
    <>
      <Button variant={variant} icon="add" label={t(`${kind}.new`)} onPress={() => setIsNaming(true)} />
      <NameSheet
        isVisible={isNaming}
        title={t(`${kind}.new`)}
        onSubmit={saveOrganization}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}
