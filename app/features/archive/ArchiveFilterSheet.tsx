import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { SelectRow } from '@/app/components/SelectRow';
import { Sheet } from '@/app/components/Sheet';
import { NAMED_LIQUID_PREFIX } from '@/app/features/library/storage/runSummary';
import { useServices } from '@/app/services/ServicesProvider';
import { isBuiltInLiquidId } from '@/utils/physics/liquids';

import { ANY, type ArchiveCriteria, FILTERED_STATES, PERIODS } from './archiveCriteria';
import { useReadArchiveFacetsQuery } from './archiveQueries';

interface ArchiveFilterSheetProps {
  criteria: ArchiveCriteria;
  onChange(changes: Partial<ArchiveCriteria>): void;
  onClear(): void;
  onClose(): void;
}

export function ArchiveFilterSheet({
  criteria,
  onChange,
  onClear,
  onClose,
}: ArchiveFilterSheetProps): ReactElement {
  const { t } = useTranslation(['archive', 'common']);
  const { DatePicker } = useServices();
  const { liquidKeys = [], rooms = [] } = useReadArchiveFacetsQuery().data ?? {};
  const anyOption = { value: ANY, label: t('filters.any') } as const;
  const [firstDay, lastDay] = criteria.customDays;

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
        {criteria.period === 'custom' && [
          <ListRow
            key="from"
            title={t('filters.from')}
            trailing={
              <DatePicker
                accessibilityLabel={t('filters.from')}
                value={firstDay}
                onChange={(day) => onChange({ customDays: [day, lastDay] })}
              />
            }
          />,
          <ListRow
            key="to"
            title={t('filters.to')}
            trailing={
              <DatePicker
                accessibilityLabel={t('filters.to')}
                value={lastDay}
                onChange={(day) => onChange({ customDays: [firstDay, day] })}
              />
            }
          />,
        ]}
      </ListGroup>
    </Sheet>
  );
}
