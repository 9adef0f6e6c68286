import Languages from 'lucide-react-native/icons/languages';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow, OptionSheet, RowGroup, TimeSheet } from '@/components';
import { NotificationsRow } from '@/features/reminders';
import { useFormat, useTranslation } from '@/i18n';
import { useAccount, useProfile, useServices } from '@/services';

const LANGUAGES = ['system', 'en', 'id'] as const;

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatTime } = useFormat();
  const { preferences } = useServices();
  const { writer } = useAccount();
  const profile = useProfile();
  const language = useStore(preferences, (state) => state.language);
  const [openSheet, setOpenSheet] = useState<'summaryTime' | 'language' | null>(null);

  return (
    <>
      <RowGroup title={t('preferences')}>
        <ListRow
          icon={Sunrise}
          tone="warning"
          title={t('summaryTime')}
          subtitle={t('summaryTimeValue', { time: formatTime(profile.summaryTime) })}
          hasChevron
          onPress={() => setOpenSheet('summaryTime')}
        />
        <NotificationsRow />
        <ListRow
          icon={Languages}
          tone="info"
          title={t('language')}
          subtitle={t(`languages.${language}`)}
          hasChevron
          onPress={() => setOpenSheet('language')}
        />
      </RowGroup>
      <TimeSheet
        isOpen={openSheet === 'summaryTime'}
        onClose={() => setOpenSheet(null)}
        title={t('summaryTime')}
        value={profile.summaryTime}
        onChange={(summaryTime) => writer.saveRecord('profile', { ...profile, summaryTime })}
      />
      <OptionSheet
        isOpen={openSheet === 'language'}
        onClose={() => setOpenSheet(null)}
        label={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={language}
        onChange={(value) => preferences.setState({ language: value })}
      />
    </>
  );
}
