import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SheetProps } from '@/app/components/Sheet';

import { FormSheet } from './FormSheet';
import { NameField } from './NameField';
import { nameSchema } from './nameSchema';

interface NameSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  currentName?: string;
  onSubmit(name: string): Promise<unknown>;
}

const schema = z.object({ name: nameSchema });

export function NameSheet({ currentName = '', onSubmit, ...sheetProps }: NameSheetProps): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const form = useForm({ resolver: zodResolver(schema), values: { name: currentName } });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t('common:actions.save')}
      onSubmit={({ name }) => onSubmit(name)}
    >
      <NameField control={form.control} name="name" label={t('name')} autoFocus />
    </FormSheet>
  );
}
