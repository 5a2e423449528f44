import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { ListGroup } from '@/app/components/ListGroup';
import { SelectRow } from '@/app/components/SelectRow';
import { Sheet } from '@/app/components/Sheet';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { NAMED_LIQUID_PREFIX } from '@/app/features/library/storage/runSummary';
import { useServices } from '@/app/services/ServicesProvider';
import { spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import { isBuiltInLiquidId } from '@/utils/physics/liquids';

import { ANY, type ArchiveCriteria, FILTERED_STATES, PERIODS } from './archiveCriteria';
import { useReadArchiveFacetsQuery } from './archiveQueries';

interface ArchiveFilterSheetProps {
  criteria: ArchiveCriteria;
  onChange(changes: Partial<ArchiveCriteria>): void;
  onClear(): void;
  onClose(): void;
}

function DayRow({
  label,
  ...pickerProps
}: {
  label: string;
  value: Date;
  onChange(day: Date): void;
}): ReactElement {
  const { DatePicker } = useServices();
  const isLargeText = useIsLargeText();
  return (
    <Stack direction={isLargeText ? 'column' : 'row'} justify="space-between" gap="xs" style={styles.dayRow}>
      <Text>{label}</Text>
      <DatePicker accessibilityLabel={label} {...pickerProps} />
    </Stack>
  );
}

export function ArchiveFilterSheet({
  criteria,
  onChange,
  onClear,
  onClose,
}: ArchiveFilterSheetProps): ReactElement {
  const { t } = useTranslation(['archive', 'common']);
  const { liquidKeys = [], rooms = [] } = useReadArchiveFacetsQuery().data ?? {};
  const anyOption = { value: ANY, label: t('filters.any') } as const;
  const [firstDay, lastDay] = criteria.customDays;
  const isCustomPeriod = criteria.period === 'custom';

  function getLiquidLabel(liquidKey: string): string {
    if (isBuiltInLiquidId(liquidKey)) return t(`common:liquids.${liquidKey}`);
    return liquidKey.slice(NAMED_LIQUID_PREFIX.length) || t('filters.unnamedLiquid');
  }

  const liquidOptions = liquidKeys
    .map((value) => ({ value, label: getLiquidLabel(value) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const roomOptions = rooms.map(({ id, name }) => ({ value: id, label: name ?? t('filters.unnamedRoom') }));

  return (
    <Sheet
      isVisible
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('common:actions.reset')} onPress={onClear} />
          <Button label={t('common:actions.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <ListGroup>
        <SelectRow
          icon="water-outline"
          label={t('common:quantities.liquid')}
          options={[anyOption, ...liquidOptions]}
          value={criteria.liquidKey}
          onChange={(liquidKey) => onChange({ liquidKey })}
        />
        <SelectRow
          icon="checkmark-done-outline"
          label={t('filters.state')}
          options={[
            anyOption,
            ...FILTERED_STATES.map((value) => ({ value, label: t(`common:runStates.${value}`) })),
          ]}
          value={criteria.state}
          onChange={(state) => onChange({ state })}
        />
        <SelectRow
          icon="people-outline"
          label={t('filters.room')}
          options={[anyOption, { value: 'solo', label: t('filters.solo') }, ...roomOptions]}
          value={criteria.room}
          onChange={(room) => onChange({ room })}
        />
        <SelectRow
          icon="calendar-outline"
          label={t('filters.date')}
          options={PERIODS.map((value) => ({ value, label: t(`filters.periods.${value}`) }))}
          value={criteria.period}
          onChange={(period) => onChange({ period })}
        />
        {isCustomPeriod && (
          <DayRow
            label={t('filters.from')}
            value={firstDay}
            onChange={(day) => onChange({ customDays: [day, lastDay] })}
          />
        )}
        {isCustomPeriod && (
          <DayRow
            label={t('filters.to')}
            value={lastDay}
            onChange={(day) => onChange({ customDays: [firstDay, day] })}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ dayRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
