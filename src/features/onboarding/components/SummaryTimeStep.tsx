import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';

import { Button, ListRow, RowGroup, StepScreen, TimeSheet } from '@/components';
import { useFormat, useTranslation } from '@/i18n';
import { useAccount, useProfile } from '@/services';

import type { StepProps } from '../hooks/useOnboardingViewModel';
import { NotificationPreview } from './NotificationPreview';

export function SummaryTimeStep({ progress, onBack, onDone }: StepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'reminders', 'common']);
  const { formatTime } = useFormat();
  const { writer } = useAccount();
  const { id, summaryTime } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <StepScreen
      progress={progress}
      onBack={onBack}
      title={t('summaryTime.title')}
      message={t('summaryTime.message')}
      footer={<Button label={t('common:actions.continue')} onPress={onDone} />}
    >
      <RowGroup>
        <ListRow
          icon={Sunrise}
          tone="warning"
          title={t('summaryTime.label')}
          value={formatTime(summaryTime)}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <NotificationPreview
        time={formatTime(summaryTime)}
        title={t('reminders:summary.title')}
        body={t('summaryTime.example')}
      />
      <TimeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('summaryTime.label')}
        value={summaryTime}
        onChange={(time) => writer.updateRecords('profile', [id], { summaryTime: time })}
      />
    </StepScreen>
  );
}
