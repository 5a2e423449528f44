import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { SectionHeader } from '@/app/components/SectionHeader';
import { useFormat } from '@/app/i18n/useFormat';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import type { AiQuery } from '@/types/ask';

import { askApi } from './askApi';

interface HistoryListProps {
  queries: AiQuery[];
  onOpen(query: AiQuery): void;
  isLoadingOlder: boolean;
  /** Undefined when every page is loaded. */
  onLoadOlder?(): void;
}

export function HistoryList({
  queries,
  onOpen,
  isLoadingOlder,
  onLoadOlder,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const format = useFormat();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [deleteQueries] = askApi.useDeleteAiQueriesMutation();

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('history.clearTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteQueries().unwrap().catch(showError);
  }

  return (
    <>
      <SectionHeader
        title={t('history.title')}
        action={{ label: t('history.clear'), onPress: confirmClearing }}
      />
      <ListGroup>
        {queries.map((query) => (
          <ListRow
            key={query.id}
            title={query.question}
            subtitle={`${format.relativeDate(query.createdAt)} · ${query.explanation?.headline ?? t('withheld.title')}`}
            onPress={() => onOpen(query)}
          />
        ))}
      </ListGroup>
      {onLoadOlder && (
        <Button variant="ghost" label={t('history.older')} isLoading={isLoadingOlder} onPress={onLoadOlder} />
      )}
    </>
  );
}
