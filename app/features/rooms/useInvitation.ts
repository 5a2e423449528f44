import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { showToast } from '@/app/components/toast';
import { selectAccount } from '@/app/features/account/accountSlice';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useServices } from '@/app/services/ServicesProvider';
import { useAppSelector } from '@/app/store/hooks';
import type { RoomSummary, TaskDescription } from '@/types/room';
import { renderJoinCards } from '@/utils/formats/joinCards';
import { createJoinLink } from '@/utils/formats/joinLink';

import { describeTask } from './describeTask';

/** The ways to share a join code. Each shows its own failure as a toast. */
interface Invitation {
  getLink(room: RoomSummary): string;
  copyText(text: string): void;
  shareLink(room: RoomSummary): void;
  printCards(task: TaskDescription, rooms: RoomSummary[]): void;
}

export function useInvitation(): Invitation {
  const { t, i18n } = useTranslation('rooms');
  const { documentExchange } = useServices();
  const showError = useErrorToast();
  const serverUrl = useAppSelector(selectAccount)?.serverUrl ?? '';
  const getLink = (room: RoomSummary): string => createJoinLink(room.joinCode, serverUrl);

  return {
    getLink,
    copyText(text) {
      setStringAsync(text).then(() => showToast('success', t('invite.copied')), showError);
    },
    shareLink(room) {
      const message = t('invite.message', { name: room.name, code: room.joinCode, link: getLink(room) });
      Share.share({ message }).catch(showError);
    },
    printCards(task, rooms) {
      const cards = rooms.map((room) => ({
        title: room.name,
        subtitle: describeTask(task),
        code: room.joinCode,
        link: getLink(room),
        instructions: [t('invite.instruction'), t('join.server', { server: serverUrl })],
      }));
      renderJoinCards(task.title, i18n.language, cards)
        .then((html) => documentExchange.print(html))
        .catch(showError);
    },
  };
}
