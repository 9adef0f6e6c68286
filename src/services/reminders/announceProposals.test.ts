import { buildRecord, buildTask, NOW, startPhone, TestPhone } from '@/testing/phone';

import { toIso } from './testing/scheduling';

const buildProposal = (fields = {}) =>
  buildRecord({
    clientId: null,
    routineId: null,
    proposerName: 'Claude',
    summary: 'Add a run',
    idea: null,
    changes: [{ entity: 'item', operation: 'create', record: buildTask('Run'), fields: [] }],
    status: 'pending',
    expiresAt: toIso('01-13T10:00'),
    ...fields,
  });

test('a new proposal is sent once, also after a relaunch', async () => {
  const phone = await startPhone();
  const proposal = buildProposal();

  await phone.receiveRecords({ proposal: [proposal] });
  await phone.launch();
  await phone.receiveRecords({ proposal: [{ ...proposal, idea: 'Run early' }] });

  expect(phone.device.pushGateway.sends).toEqual([
    { userId: phone.userId, title: 'New proposal · Claude', body: 'Add a run' },
  ]);
});

test('the first sync of a device sends nothing', async () => {
  const { server } = await startPhone({ proposal: [buildProposal()] });

  const phone = await new TestPhone(server).signIn();

  expect(phone.listRecords('proposal')).toHaveLength(1);
  expect(phone.device.pushGateway.sends).toEqual([]);
});

test.each([{ status: 'approved' }, { expiresAt: NOW }])(
  'a proposal with %j is not sent',
  async (fields) => {
    const phone = await startPhone({ proposal: [buildProposal(fields)] });

    expect(phone.listRecords('proposal')).toHaveLength(1);
    expect(phone.device.pushGateway.sends).toEqual([]);
  },
);
