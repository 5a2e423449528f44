import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from 'react-i18next';

import { synchronize } from '@/app/features/sync/syncThunks';
import { useAppDispatch } from '@/app/store/hooks';
import type { AiQuery } from '@/types/ask';

import { askApi } from './askApi';

/** A question on screen: waiting for its answer, failed, or answered. */
export interface Exchange {
  question: string;
  query?: AiQuery;
  error?: unknown;
}

export interface Conversation {
  exchange: Exchange | null;
  isWaiting: boolean;
  askQuestion(question: string): void;
  openQuery(query: AiQuery): void;
  closeExchange(): void;
}

/** `history` holds the server's latest copy of each answer, which it withholds once a run is gone. */
export function useConversation(runId: string | undefined, history: AiQuery[]): Conversation {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();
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
      const refresh = (): unknown => dispatch(askApi.util.invalidateTags(['AiEvidence']));
      refresh();
      void dispatch(synchronize()).then(refresh);
    }, [dispatch]),
  );

  async function askQuestion(question: string): Promise<void> {
    const pending = { question };
    setExchange(pending);
    const { data: query, error } = await sendQuestion({
      question,
      runId,
      language: i18n.resolvedLanguage === 'zh' ? 'zh' : 'en',
      utcOffsetMinutes: -new Date().getTimezoneOffset(),
    });
    setExchange((current) => (current === pending ? { question, query, error } : current));
    if (query) AccessibilityInfo.announceForAccessibility(query.answer);
  }

  const query = history.find(({ id }) => id === exchange?.query?.id) ?? exchange?.query;
  return {
    exchange: exchange && { ...exchange, query },
    isWaiting: exchange !== null && !exchange.query && !exchange.error,
    askQuestion: (question) => void askQuestion(question),
    openQuery: (opened) => setExchange({ question: opened.question, query: opened }),
    closeExchange: () => setExchange(null),
  };
}
