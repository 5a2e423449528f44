import type { ReactElement } from 'react';

import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import type { Services } from '@/types/services';

import { FILE_CACHE_NAME } from '../services/fileStore';

interface DataActionsProps {
  services: Services;
  onRestart(): void;
}

export function DataActions({ onRestart }: DataActionsProps): ReactElement {
  async function eraseStorage(): Promise<void> {
    localStorage.clear();
    await caches.delete(FILE_CACHE_NAME);
    window.location.reload();
  }

  return (
    <ListGroup>
      <ListRow icon="refresh" title="Restart the app" onPress={onRestart} />
      <ListRow icon="trash-outline" tone="danger" title="Erase the phone" onPress={eraseStorage} />
    </ListGroup>
  );
}
