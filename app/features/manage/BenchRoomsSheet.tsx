import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormNumberField } from '@/app/components/FormFields';
import type { SheetProps } from '@/app/components/Sheet';
import { Text } from '@/app/components/Text';
import { FormSheet } from '@/app/features/rooms/FormSheet';
import { NameField } from '@/app/features/rooms/NameField';
import { MAX_NAME_LENGTH, nameSchema } from '@/app/features/rooms/nameSchema';
import type { TaskDetail } from '@/types/room';

import { createBenchNames } from './benchNames';
import { manageApi } from './manageApi';

const MAX_BENCH_COUNT = 100;
const DEFAULT_BENCH_COUNT = 8;
/** Reserves six characters for the space and the number. */
const MAX_PREFIX_LENGTH = MAX_NAME_LENGTH - 6;

const schema = z.object({ count: z.int().min(1).max(MAX_BENCH_COUNT), prefix: nameSchema });

interface BenchRoomsSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  task: TaskDetail;
  onCreated?(): void;
}

export function BenchRoomsSheet({ task, onCreated, ...sheetProps }: BenchRoomsSheetProps): ReactElement {
  const { t } = useTranslation('manage', { keyPrefix: 'benches' });
  const [createBenchRooms] = manageApi.useCreateBenchRoomsMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { count: DEFAULT_BENCH_COUNT, prefix: t('defaultPrefix') },
  });
  const values = schema.safeParse(useWatch({ control: form.control })).data;
  const existingNames = task.rooms.map(({ name }) => name);
  const names = values ? createBenchNames(values.prefix, values.count, existingNames) : [];

  async function saveRooms(): Promise<void> {
    await createBenchRooms({ taskId: task.id, names }).unwrap();
    onCreated?.();
  }

  return (
    <FormSheet {...sheetProps} title={t('title')} form={form} submitLabel={t('submit')} onSubmit={saveRooms}>
      <FormNumberField
        control={form.control}
        name="count"
        label={t('count')}
        inputMode="numeric"
        translateError={() => t('invalidCount', { max: MAX_BENCH_COUNT })}
      />
      <NameField control={form.control} name="prefix" label={t('prefix')} maxLength={MAX_PREFIX_LENGTH} />
      {names.length > 0 && (
        <Text variant="caption" color="textMuted">
          {t('preview', { names: names.length === 1 ? names[0] : `${names[0]} – ${names.at(-1)}` })}
        </Text>
      )}
    </FormSheet>
  );
}
