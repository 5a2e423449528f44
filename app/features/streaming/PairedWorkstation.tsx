import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Skeleton } from '@/app/components/Skeleton';
import { updateSettings } from '@/app/features/settings/updateSettings';
import { useAction } from '@/app/store/useAction';
import type { PairingAddress } from '@/utils/formats/pairingAddress';

import { fetchWorkstationStatus, type WorkstationStatus } from './pairingRequests';
import { WorkstationStatusBanner } from './WorkstationStatusBanner';

const ZERO_WIDTH_SPACE = '\u200b';

/** A long host then wraps between its parts. */
function formatHost(url: string): string {
  return new URL(url).host.replace(/[.:]/g, `$&${ZERO_WIDTH_SPACE}`);
}

/** The stored address, which is tested on mounting. Mount a new instance for each address. */
export function PairedWorkstation({ address }: { address: PairingAddress }): ReactElement {
  const { t } = useTranslation('streaming', { keyPrefix: 'pairing' });
  const confirm = useConfirm();
  const { runThunk } = useAction();
  // Null while a test is in progress.
  const [status, setStatus] = useState<WorkstationStatus | null>(null);
  const isTesting = status === null;

  useEffect(() => {
    if (isTesting) void fetchWorkstationStatus(address).then(setStatus);
  }, [address, isTesting]);

  async function removeAddress(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('remove.question'),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(updateSettings({ workstationAddress: null }));
  }

  return (
    <>
      {isTesting ? <Skeleton height={92} /> : <WorkstationStatusBanner status={status} />}
      <ListGroup>
        <ListRow icon="desktop-outline" title={t('pairedWith')} subtitle={formatHost(address.serverUrl)} />
        <ListRow
          icon="pulse-outline"
          title={t(isTesting ? 'testing' : 'test')}
          trailing={null}
          disabled={isTesting}
          onPress={() => setStatus(null)}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('remove.title')}
          trailing={null}
          onPress={removeAddress}
        />
      </ListGroup>
    </>
  );
}
