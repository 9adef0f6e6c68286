import { copyFields, listChangedFields } from '@/data/mutations';
import { getParentKey } from '@/features/changes';
import type { ParsedItem, RecordChange } from '@/generated/api';

import { replaceRecord } from './rebaseChange';

/** The id of the existing record that tells one choice from the others. */
export function getChoiceId(change: RecordChange): string {
  if (change.previous) return change.record.id;
  const personId = change.entity === 'receivable' ? change.record.personId : null;
  return personId ?? getParentKey(change)?.id ?? change.record.id;
}

/** Returns the choices of `card`. The user's edits to a new record carry over to each of them. */
export function listChoices({ change, choices }: ParsedItem): RecordChange[] {
  const selected = choices.find((choice) => getChoiceId(choice) === getChoiceId(change));
  return choices.map((choice) => {
    if (choice === selected) return change;
    if (!selected || choice.previous) return choice;
    const fields = listChangedFields(choice.entity, selected.record, choice.record);
    return replaceRecord(choice, copyFields(change.record, choice.record, fields));
  });
}
