import { Tabs } from 'expo-router/js-tabs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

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

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ route, labelKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(labelKey),
            tabBarIcon: ({ focused, size }) => (
              <Icon icon={icon} size={size} color={focused ? 'accent' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
