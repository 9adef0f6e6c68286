import { Tabs } from 'expo-router/js-tabs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, useState, type ReactElement } from 'react';

import { Icon } from '@/design-system';
import { useTranslation } from '@/i18n';

import { TabBar } from './TabBar';

const TABS = [
  { route: 'index', labelKey: 'tabs.chat', icon: MessageCircle },
  { route: 'today', labelKey: 'tabs.today', icon: Sun },
  { route: 'lists', labelKey: 'tabs.lists', icon: ListChecks },
  { route: 'goals', labelKey: 'tabs.goals', icon: Target },
  { route: 'money', labelKey: 'tabs.money', icon: Wallet },
] as const;

const PRELOAD_INTERVAL_MS = 500;

/** The tabs mount one at a time after the launch, so that a first visit has nothing to build. */
function usePreloadedTabCount(): number {
  const [tabCount, setTabCount] = useState(0);
  useEffect(() => {
    if (tabCount === TABS.length) return;
    const timeout = setTimeout(() => setTabCount(tabCount + 1), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [tabCount]);
  return tabCount;
}

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const preloadedTabCount = usePreloadedTabCount();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ route, labelKey, icon }, index) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(labelKey),
            lazy: index >= preloadedTabCount,
            tabBarIcon: ({ focused, size }) => (
              <Icon icon={icon} size={size} color={focused ? 'accent' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
