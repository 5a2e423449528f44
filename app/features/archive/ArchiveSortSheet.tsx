import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Sheet } from '@/app/components/Sheet';
import type { RunSort } from '@/types/library';

import { SORTS } from './archiveCriteria';

interface ArchiveSortSheetProps {
  value: RunSort;
  onChange(sort: RunSort): void;
  onClose(): void;
}

export function ArchiveSortSheet({ value, onChange, onClose }: ArchiveSortSheetProps): ReactElement {
  const { t } = useTranslation('archive');

  function selectSort(sort: RunSort): void {
    onChange(sort);
    onClose();
  }

  return (
    <Sheet isVisible title={t('sorts.title')} onClose={onClose}>
      <ListGroup>
        {SORTS.map((sort) => (
          <ListRow
            key={sort}
            title={t(`sorts.${sort}`)}
            isSelected={sort === value}
            onPress={() => selectSort(sort)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
