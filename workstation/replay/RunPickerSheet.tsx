import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { RunStateBadge } from '@/app/components/runs/RunStateBadge';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Sheet } from '@/app/components/Sheet';
import { TextField } from '@/app/components/TextField';
import { useFormat } from '@/app/i18n/useFormat';
import { getLeadingViscosity } from '@/utils/analysis/leadingResult';

import { ErrorBanner, QueryFallback } from '../components/QueryFallback';
import { useWorkstationSelector } from '../store/hooks';
import { serverApi } from '../store/serverApi';
import type { RecordingSource } from '../store/viewSlice';

const MAX_SEARCH_LENGTH = 100;

interface PickerProps {
  onPick(source: RecordingSource): void;
}

function SentRuns({ onPick }: PickerProps): ReactElement | null {
  const { t } = useTranslation('workstation');
  const format = useFormat();
  const workstation = useWorkstationSelector((state) => state.live.workstation);
  if (!workstation?.replays.length) return null;

  return (
    <>
      <SectionHeader title={t('picker.sent')} />
      <ListGroup>
        {workstation.replays.map(({ id, displayCode, senderName, sentAt }) => (
          <ListRow
            key={id}
            icon="phone-portrait-outline"
            title={t('runName', { code: displayCode })}
            subtitle={[senderName, format.relativeDate(sentAt)].filter(Boolean).join(' · ')}
            onPress={() => onPick({ kind: 'sent', workstationId: workstation.id, replayId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
}

function ArchivedRuns({ searchText, onPick }: PickerProps & { searchText: string }): ReactElement {
  const { t } = useTranslation(['workstation', 'common', 'runs']);
  const format = useFormat();
  const query = serverApi.useSearchRunsInfiniteQuery(searchText);
  const runs = query.data?.pages.flatMap(({ items }) => items);
  if (!runs || (query.error && !query.currentData)) return <QueryFallback query={query} />;
  if (runs.length === 0) {
    return searchText ? (
      <EmptyState icon="search" title={t('picker.noMatchTitle')} message={t('picker.noMatchMessage')} />
    ) : (
      <EmptyState icon="archive-outline" title={t('picker.emptyTitle')} message={t('picker.emptyMessage')} />
    );
  }

  return (
    <>
      <ErrorBanner error={query.error} />
      <ListGroup>
        {runs.map((run) => {
          const result = getLeadingViscosity(run);
          const details = [
            run.displayCode,
            run.ownerName,
            format.ball(run.params),
            format.relativeDate(run.startedAt),
            run.source !== 'tracked' && t(`runs:result.${run.source}`),
          ];
          return (
            <ListRow
              key={run.id}
              title={format.runTitle(run)}
              subtitle={details.filter(Boolean).join(' · ')}
              value={result ? format.viscosity(result.viscosityPaS) : t('common:results.noResult')}
              trailing={<RunStateBadge state={run.state} />}
              onPress={() => onPick({ kind: 'archive', runId: run.id })}
            />
          );
        })}
      </ListGroup>
      {query.hasNextPage && (
        <Button
          variant="ghost"
          label={t('picker.more')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** Chooses a run that a phone sent, or one from the archive. */
export function RunPickerSheet({
  title,
  onPick,
  onClose,
}: PickerProps & { title: string; onClose(): void }): ReactElement {
  const { t } = useTranslation('workstation');
  const [searchText, setSearchText] = useState('');

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <SentRuns onPick={onPick} />
      <SectionHeader title={t('picker.archive')} />
      <TextField
        isLabelHidden
        autoFocus
        icon="search"
        label={t('picker.search')}
        placeholder={t('picker.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ArchivedRuns searchText={searchText.trim()} onPick={onPick} />
    </Sheet>
  );
}
