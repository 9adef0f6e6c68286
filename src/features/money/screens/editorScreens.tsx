import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getMonth } from '@/domain/dates';
import { MissingRecordScreen, RecordEditor, type RecordFormProps } from '@/features/records';
import type { SavingsDeposit } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount, useRecord, useToday } from '@/services';

import { BillForm } from '../forms/BillForm';
import { ReceivableForm } from '../forms/ReceivableForm';
import { RepaymentForm } from '../forms/RepaymentForm';
import { SavingsDepositForm } from '../forms/SavingsDepositForm';
import { SavingsGoalForm } from '../forms/SavingsGoalForm';

// In a draft, 0 stands for a required number that has not been entered.

export function SavingsGoalEditorScreen(): ReactElement {
  const { t } = useTranslation('money');
  const { writer } = useAccount();
  return (
    <RecordEditor
      entity="savingsGoal"
      Form={SavingsGoalForm}
      createDraft={() => ({
        ...writer.createBaseFields(),
        name: '',
        targetMinor: 0,
        currency: 'IDR',
        deadline: null,
      })}
      deletedMessage={t('savings.deleted')}
    />
  );
}

export function SavingsDepositEditorScreen(): ReactElement {
  const { t } = useTranslation('money');
  const { writer } = useAccount();
  const today = useToday();
  const { id, savingsGoalId = '' } = useLocalSearchParams<{
    id?: string;
    savingsGoalId?: string;
  }>();
  const goal = useRecord('savingsGoal', savingsGoalId);
  if (!id && !goal) return <MissingRecordScreen />;
  return (
    <RecordEditor
      entity="savingsDeposit"
      Form={RoutedDepositForm}
      createDraft={() => ({
        ...writer.createBaseFields(),
        savingsGoalId,
        date: today,
        amountMinor: 0,
      })}
      deletedMessage={t('deposits.deleted')}
    />
  );
}

function RoutedDepositForm(props: RecordFormProps<SavingsDeposit>): ReactElement {
  const { type } = useLocalSearchParams<{ type?: string }>();
  return <SavingsDepositForm {...props} isWithdrawal={type === 'withdrawal'} />;
}

export function BillEditorScreen(): ReactElement {
  const { t } = useTranslation('money');
  const { writer } = useAccount();
  const startMonth = getMonth(useToday());
  return (
    <RecordEditor
      entity="bill"
      Form={BillForm}
      createDraft={() => ({
        ...writer.createBaseFields(),
        name: '',
        amountMinor: 0,
        currency: 'IDR',
        dueDay: 0,
        startMonth,
      })}
      deletedMessage={t('bills.deleted')}
    />
  );
}

export function ReceivableEditorScreen(): ReactElement {
  const { t } = useTranslation('money');
  const { writer } = useAccount();
  return (
    <RecordEditor
      entity="receivable"
      Form={ReceivableForm}
      createDraft={() => ({
        ...writer.createBaseFields(),
        personId: null,
        personName: '',
        purpose: '',
        amountMinor: 0,
        dueDate: null,
        settled: false,
      })}
      deletedMessage={t('receivables.deleted')}
    />
  );
}

export function RepaymentEditorScreen(): ReactElement {
  const { t } = useTranslation('money');
  const { writer } = useAccount();
  const today = useToday();
  const { id, receivableId = '' } = useLocalSearchParams<{ id?: string; receivableId?: string }>();
  const receivable = useRecord('receivable', receivableId);
  if (!id && !receivable) return <MissingRecordScreen />;
  return (
    <RecordEditor
      entity="repayment"
      Form={RepaymentForm}
      createDraft={() => ({
        ...writer.createBaseFields(),
        receivableId,
        date: today,
        amountMinor: 0,
      })}
      deletedMessage={t('repayments.deleted')}
    />
  );
}
