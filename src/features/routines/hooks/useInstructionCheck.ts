import { useRef } from 'react';

import { useConfirm } from '@/components';
import type { Series } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { getFailureCode, useAccount } from '@/services';

import { findDifferingSchedule } from '../routineFormValues';

/** Short, because the form waits for the check before it saves. */
const CHECK_TIMEOUT_MS = 4000;

interface InstructionCheck {
  /**
   * Resolves to an error message if the server refuses `instruction`. Any other failure lets the
   * form save, because sync applies the same check.
   */
  checkInstruction: (instruction: string) => Promise<string | undefined>;
  /** Asks which schedule applies if the checked instruction states one other than `selected`. */
  resolveSchedule: (selected: Series) => Promise<Series>;
}

export function useInstructionCheck(): InstructionCheck {
  const { t } = useTranslation('routines');
  const { api } = useAccount();
  const confirmAction = useConfirm();
  const { today, formatSeries } = useFormat();
  const statedSchedules = useRef<Series[]>([]);

  async function checkInstruction(instruction: string): Promise<string | undefined> {
    statedSchedules.current = [];
    try {
      const { data } = await api.checkRoutine({ body: { instruction }, timeout: CHECK_TIMEOUT_MS });
      statedSchedules.current = data.schedules;
    } catch (error) {
      if (getFailureCode(error) === 'unsupported_instruction') return t('form.unsupported');
    }
    return undefined;
  }

  async function resolveSchedule(selected: Series): Promise<Series> {
    const stated = findDifferingSchedule(statedSchedules.current, selected, today);
    if (!stated) return selected;
    const shouldUseStated = await confirmAction({
      title: t('scheduleConflict.title'),
      message: t('scheduleConflict.message'),
      confirmLabel: formatSeries(stated),
      cancelLabel: formatSeries(selected),
    });
    return shouldUseStated ? stated : selected;
  }

  return { checkInstruction, resolveSchedule };
}
