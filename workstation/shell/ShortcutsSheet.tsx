import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/app/components/Badge';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Sheet } from '@/app/components/Sheet';

const SHORTCUT_KEYS = {
  play: 'Space',
  step: '← →',
  speed: '↑ ↓',
  jump: 'Home / End',
  orbit: 'W A S D',
  zoom: '+ −',
  open: 'O',
  live: 'L',
  fullScreen: 'F',
  help: '?',
} as const;

export function ShortcutsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('workstation');
  const actions = Object.keys(SHORTCUT_KEYS) as (keyof typeof SHORTCUT_KEYS)[];

  return (
    <Sheet isVisible title={t('shortcuts.title')} onClose={onClose}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action}
            title={t(`shortcuts.${action}`)}
            trailing={<Badge label={SHORTCUT_KEYS[action]} />}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
