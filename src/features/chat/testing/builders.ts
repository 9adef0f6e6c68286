import { listChangedFields } from '@/data/mutations';
import { buildRecord, NOW, TIME_ZONE } from '@/testing/phone';

export function buildMessage(text, fields = {}) {
  return buildRecord({
    role: 'user',
    text,
    status: 'parsed',
    typedAt: NOW,
    timeZone: TIME_ZONE,
    replyToId: null,
    fallbackReason: null,
    ...fields,
  });
}

export function buildCreate(entity, record) {
  return { entity, operation: 'create', record, fields: [] };
}

export function buildUpdate(entity, previous, values) {
  const record = { ...previous, ...values };
  const fields = listChangedFields(entity, previous, record);
  return { entity, operation: 'update', record, previous, fields };
}

/** Returns the records of one parsed message with a pending card for each of `changes`. */
export function buildParsedMessage(changes, cardFields = {}) {
  const message = buildMessage('a message');
  const cards = changes.map((change, position) =>
    buildRecord({
      messageId: message.id,
      position,
      status: 'pending',
      change,
      choices: [],
      warnings: [],
      ...cardFields,
    }),
  );
  return { message: [message], parsedItem: cards };
}

export function buildPerson(name, facts) {
  return buildRecord({ kind: 'person', name, facts });
}
