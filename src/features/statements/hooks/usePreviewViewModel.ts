import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useToast } from '@/components';
import { playHaptic } from '@/design-system';
import { getMonth } from '@/domain/dates';
import type { StatementOptions, StatementPreview } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount, useRequest, useToday, type FailureCode } from '@/services';

import { PROCESSING_TIMEOUT_MS } from '../limits';
import { useDeleteStatement } from './useDeleteStatement';

export interface PreviewViewModel {
  preview: StatementPreview;
  /** The options that produced `preview`. */
  options: StatementOptions;
  /** The server's open question, or one that the user reopened. */
  question: StatementPreview['question'];
  declinedMergeIds: readonly string[];
  isPending: boolean;
  failure: FailureCode | null;
  reopenQuestion: (question: StatementPreview['question']) => void;
  changeOptions: (changes: StatementOptions) => void;
  setMerged: (transactionId: string, isMerged: boolean) => void;
  confirmImport: () => void;
}

export function usePreviewViewModel(initialPreview: StatementPreview): PreviewViewModel {
  const { t } = useTranslation('statements');
  const { api, sync } = useAccount();
  const { showToast } = useToast();
  const deleteStatement = useDeleteStatement();
  const today = useToday();
  const [preview, setPreview] = useState(initialPreview);
  const [options, setOptions] = useState<StatementOptions>({});
  const [reopenedQuestion, setReopenedQuestion] = useState<StatementPreview['question']>(null);
  const [declinedMergeIds, setDeclinedMergeIds] = useState<readonly string[]>([]);
  const [importedMonth, setImportedMonth] = useState<string>();
  const wasConfirmSent = useRef(false);
  const { id } = initialPreview.statement;

  const previewRequest = useRequest(async (changes: StatementOptions) => {
    const body = { ...options, ...changes };
    const { data } = await api.previewStatement({
      path: { id },
      body,
      timeout: PROCESSING_TIMEOUT_MS,
    });
    setPreview(data);
    setOptions(body);
    setReopenedQuestion(null);
  });

  const confirmRequest = useRequest(async () => {
    wasConfirmSent.current = true;
    const mergeTransactionIds = preview.mergeOffers
      .map(({ transaction }) => transaction.id)
      .filter((transactionId) => !declinedMergeIds.includes(transactionId));
    const { data: statement } = await api.confirmStatement({
      path: { id },
      body: { options, mergeTransactionIds },
      timeout: PROCESSING_TIMEOUT_MS,
    });
    await sync.synchronize();
    playHaptic('success');
    showToast({ message: t('preview.imported'), onUndo: () => deleteStatement(statement) });
    setImportedMonth(getMonth(statement.endDate ?? today));
  });

  // An effect does not run if the user left the screen while the import was pending.
  useEffect(() => {
    if (importedMonth) router.dismissTo(`/money?segment=transactions&month=${importedMonth}`);
  }, [importedMonth]);

  useEffect(
    () => () => {
      // A confirmation whose response was lost may have succeeded, and deleting would undo it.
      if (wasConfirmSent.current) return;
      // If this fails, the statement stays in the import history, where it can be removed.
      api.deleteStatement({ path: { id } }).catch(() => undefined);
    },
    [api, id],
  );

  return {
    preview,
    options,
    question: preview.question ?? reopenedQuestion,
    declinedMergeIds,
    isPending: previewRequest.isPending || confirmRequest.isPending,
    failure: previewRequest.failure ?? confirmRequest.failure,
    reopenQuestion: (question) => {
      previewRequest.clearFailure();
      setReopenedQuestion(question);
    },
    changeOptions: (changes) => {
      confirmRequest.clearFailure();
      void previewRequest.send(changes);
    },
    setMerged: (transactionId, isMerged) =>
      setDeclinedMergeIds((ids) =>
        isMerged ? ids.filter((other) => other !== transactionId) : [...ids, transactionId],
      ),
    confirmImport: () => {
      previewRequest.clearFailure();
      void confirmRequest.send();
    },
  };
}
