import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress(): void;
  isDestructive?: boolean;
  /** When set, the item is disabled and shows this. */
  disabledReason?: string;
}

interface MenuSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  items: MenuItem[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.disabledReason}
            icon={item.icon}
            tone={item.isDestructive ? 'danger' : 'primary'}
            disabled={item.disabledReason !== undefined}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              item.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
