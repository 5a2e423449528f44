import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/app/components/FormFields';
import { ListGroup } from '@/app/components/ListGroup';
import type { SheetProps } from '@/app/components/Sheet';
import { SwitchRow } from '@/app/components/SwitchRow';
import { FormSheet } from '@/app/features/rooms/FormSheet';

import { manageApi } from './manageApi';

const schema = z.object({
  email: z
    .string()
    .trim()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail })),
  isAdmin: z.boolean(),
});

interface AddMemberSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  organizationId: string;
}

export function AddMemberSheet({ organizationId, ...sheetProps }: AddMemberSheetProps): ReactElement {
  const { t } = useTranslation(['manage', 'account']);
  const [addMember] = manageApi.useAddOrganizationMemberMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '', isAdmin: false } });
  const isAdmin = useWatch({ control: form.control, name: 'isAdmin' });
  return (
    <FormSheet
      {...sheetProps}
      title={t('members.add')}
      form={form}
      submitLabel={t('members.addSubmit')}
      onSubmit={(values) => addMember({ organizationId, ...values }).unwrap()}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('account:email.label')}
        hint={t('members.emailHint')}
        translateError={() => t('account:email.invalid')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        maxLength={254}
      />
      <ListGroup>
        <SwitchRow
          title={t('members.admin')}
          subtitle={t('members.adminHint')}
          value={isAdmin}
          onChange={(value) => form.setValue('isAdmin', value)}
        />
      </ListGroup>
    </FormSheet>
  );
}
