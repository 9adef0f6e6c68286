import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LocalDatabase } from '@/data/LocalDatabase';
import { getRecordHref } from '@/features/records';
import { useAccount, useServices } from '@/services';
import type { NotificationTarget } from '@/services/reminders/types';

/** Returns undefined for a summary, and for a record that this device no longer has. */
function findTargetHref(database: LocalDatabase, target: NotificationTarget): string | undefined {
  switch (target.kind) {
    case 'task':
    case 'appointment': {
      const record = database.getRecord('item', target.recordId);
      return record && getRecordHref({ entity: 'item', record });
    }
    case 'bill': {
      const record = database.getRecord('bill', target.recordId);
      return record && getRecordHref({ entity: 'bill', record });
    }
    case 'receivable': {
      const record = database.getRecord('receivable', target.recordId);
      return record && getRecordHref({ entity: 'receivable', record });
    }
    case 'proposal':
      return '/proposals';
    case 'summary':
      return undefined;
  }
}

/** Opens the target of a tapped notification. After a cold start, the tap waits for this to mount. */
export function NotificationNavigator(): null {
  // The imported `router` throws in an effect of the first render. This one queues the navigation.
  const router = useRouter();
  const { store } = useServices().reminders;
  const { database } = useAccount();
  const target = useStore(store, ({ tappedTarget }) => tappedTarget);

  useEffect(() => {
    if (!target) return;
    store.setState({ tappedTarget: null });
    const href = findTargetHref(database, target);
    if (href) router.push(href);
    else if (router.canDismiss()) router.dismissTo('/today');
    else router.navigate('/today');
  }, [database, router, store, target]);

  return null;
}
