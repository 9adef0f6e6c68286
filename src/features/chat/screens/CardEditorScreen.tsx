import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';

import type { AnyRecord, RecordOf } from '@/data/records';
import { GoalForm } from '@/features/goals';
import { ItemForm } from '@/features/lists';
import { MemoryForm } from '@/features/memory';
import {
  BillForm,
  ReceivableForm,
  RepaymentForm,
  SavingsDepositForm,
  SavingsGoalForm,
  TransactionForm,
} from '@/features/money';
import { MissingRecordScreen, type RecordFormProps } from '@/features/records';
import { RoutineForm } from '@/features/routines';
import type { RecordChange } from '@/generated/api';
import { useAccount } from '@/services';

import { rebaseChange, replaceRecord } from '../rebaseChange';

type EditableEntity = Exclude<RecordChange['entity'], 'billPayment'>;

const FORMS: { [E in EditableEntity]: ComponentType<RecordFormProps<RecordOf<E>>> } = {
  item: ItemForm,
  goal: GoalForm,
  memoryEntry: MemoryForm,
  savingsGoal: SavingsGoalForm,
  savingsDeposit: SavingsDepositForm,
  bill: BillForm,
  receivable: ReceivableForm,
  repayment: RepaymentForm,
  transaction: TransactionForm,
  routine: RoutineForm,
};

/** Edits a pending card in the form of its entity. The record itself is written by Save all. */
export function CardEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { database, writer } = useAccount();
  const [change] = useState(() => {
    const card = database.getRecord('parsedItem', id);
    return card && rebaseChange(card.change, database.store.getState().tables);
  });
  if (!change || change.entity === 'billPayment') return <MissingRecordScreen />;

  const saveEdit = (record: AnyRecord): void => {
    // Another device may have saved the card while the form was open.
    if (database.getRecord('parsedItem', id)?.status === 'saved') {
      writer.saveRecord(change.entity, record as RecordOf<EditableEntity>, change.record);
    }
    writer.updateRecords('parsedItem', [id], {
      change: replaceRecord(change, record),
      warnings: [],
    });
  };

  const Form = FORMS[change.entity] as ComponentType<RecordFormProps<AnyRecord>>;
  return <Form record={change.record} isNew={change.operation === 'create'} onSubmit={saveEdit} />;
}
