import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListGroup } from './ListGroup';

const PAGE_SIZE = 30;

interface PagedListGroupProps<Item> {
  items: Item[];
  /** The row must have a key. */
  renderRow(item: Item): ReactElement;
}

/** A `ListGroup` for a long list inside a scrolling screen, where a `FlatList` cannot virtualise. */
export function PagedListGroup<Item>({ items, renderRow }: PagedListGroupProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListGroup>{items.slice(0, rowCount).map(renderRow)}</ListGroup>
      {rowCount < items.length && (
        <Button
          variant="ghost"
          icon="chevron-down"
          label={t('actions.showMore', { remainingCount: items.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
