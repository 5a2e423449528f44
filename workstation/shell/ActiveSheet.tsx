import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { MenuSheet } from '@/app/components/MenuSheet';
import { Sheet } from '@/app/components/Sheet';

import { FollowRoomSheet } from '../live/FollowRoomSheet';
import { PairingPanel } from '../pairing/PairingPanel';
import { signOut } from '../pairing/pairingRequests';
import { RunPickerSheet } from '../replay/RunPickerSheet';
import { useSession, useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { recordingOpened, secondRunChosen, sheetChanged } from '../store/viewSlice';
import { DisplaySheet } from './DisplayPreferences';
import { ShortcutsSheet } from './ShortcutsSheet';

function AccountMenu({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['workstation', 'settings']);
  const dispatch = useWorkstationDispatch();
  const confirm = useConfirm();
  const { email } = useSession().account;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(signOut());
  }

  return (
    <MenuSheet
      isVisible
      title={email}
      onClose={onClose}
      items={[
        {
          label: t('shortcuts.title'),
          icon: 'keypad-outline',
          onPress: () => dispatch(sheetChanged('shortcuts')),
        },
        {
          label: t('settings:display.title'),
          icon: 'language-outline',
          onPress: () => dispatch(sheetChanged('display')),
        },
        { label: t('signOut.action'), icon: 'log-out-outline', isDestructive: true, onPress: confirmSignOut },
      ]}
    />
  );
}

export function ActiveSheet(): ReactElement | null {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const sheet = useWorkstationSelector((state) => state.view.sheet);
  const closeSheet = (): void => void dispatch(sheetChanged(null));

  switch (sheet) {
    case 'openRun':
      return (
        <RunPickerSheet
          title={t('openRun')}
          onPick={(source) => dispatch(recordingOpened(source))}
          onClose={closeSheet}
        />
      );
    case 'overlayRun':
      return (
        <RunPickerSheet
          title={t('overlay.pickerTitle')}
          onPick={(source) => dispatch(secondRunChosen(source))}
          onClose={closeSheet}
        />
      );
    case 'pairing':
      return (
        <Sheet isVisible title={t('pairing.title')} onClose={closeSheet}>
          <PairingPanel />
        </Sheet>
      );
    case 'followRoom':
      return <FollowRoomSheet onClose={closeSheet} />;
    case 'menu':
      return <AccountMenu onClose={closeSheet} />;
    case 'display':
      return <DisplaySheet onClose={closeSheet} />;
    case 'shortcuts':
      return <ShortcutsSheet onClose={closeSheet} />;
    case 'rejectRun':
    case null:
      return null;
  }
}
