import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { synchronizeLibrary } from '@/app/features/sync/syncThunks';
import { useUnits } from '@/app/i18n/UnitsProvider';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppDispatch } from '@/app/store/hooks';
import type { AiQuery } from '@/types/ask';

import { askApi } from './askApi';

/** A question on screen: waiting for its answer, failed, or answered. */
export interface Exchange {
  question: string;
  /** The latest earlier answer that cited a run, to which "it" in a question refers. */
  previousQueryId?: string;
  query?: AiQuery;
  error?: unknown;
}

export interface Conversation {
  exchange: Exchange | null;
  isWaiting: boolean;
  askQuestion(question: string): void;
  /** Repeats the question on screen without the subject run. */
  askAboutAllRuns(): void;
  openQuery(query: AiQuery): void;
  closeExchange(): void;
}

/** `history` holds the server's latest copy of each answer, which it withholds once a run is gone. */
export function useConversation(runId: string | undefined, history: AiQuery[]): Conversation {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const units = useUnits();
  const format = useFormat();
  const [sendQuestion] = askApi.useAskQuestionMutation();
  const [exchange, setExchange] = useState<Exchange | null>(null);
  const [previousRunId, setPreviousRunId] = useState(runId);
  if (runId !== previousRunId) {
    setPreviousRunId(runId);
    if (runId) setExchange(null);
  }

  // Runs are added and deleted on other tabs while this one stays mounted, and may still be queued.
  useFocusEffect(
    useCallback(() => {
      const invalidateEvidence = (): unknown => dispatch(askApi.util.invalidateTags(['AiEvidence']));
      invalidateEvidence();
      void dispatch(synchronizeLibrary()).then(invalidateEvidence);
    }, [dispatch]),
  );

  async function askQuestion(question: string, subjectRunId: string | undefined): Promise<void> {
    const previousQueryId = exchange?.query?.citedRunIds.length
      ? exchange.query.id
      : exchange?.previousQueryId;
    const pending = { question, previousQueryId };
    setExchange(pending);
    const { data: query, error } = await sendQuestion({
      question,
      runId: subjectRunId,
      previousQueryId,
      numberStyle: { ...units, decimalSeparator: format.number(0, 1).includes(',') ? ',' : '.' },
      language: i18n.resolvedLanguage === 'zh' ? 'zh' : 'en',
      utcOffsetMinutes: -new Date().getTimezoneOffset(),
    });
    setExchange((current) => (current === pending ? { ...pending, query, error } : current));
    if (query) AccessibilityInfo.announceForAccessibility(query.answer);
  }

  const query = history.find(({ id }) => id === exchange?.query?.id) ?? exchange?.query;
  return {
    exchange: exchange && { ...exchange, query },
    isWaiting: exchange !== null && !exchange.query && !exchange.error,
    askQuestion: (question) => void askQuestion(question, runId),
    askAboutAllRuns: () => {
      router.setParams({ runId: '' });
      if (exchange) void askQuestion(exchange.question, undefined);
    },
    openQuery: (opened) => setExchange({ question: opened.question, query: opened }),
    closeExchange: () => setExchange(null),
  };
}
