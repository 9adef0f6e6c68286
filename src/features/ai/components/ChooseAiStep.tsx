import type { ComponentProps, ReactElement } from 'react';

import { Button, StepScreen } from '@/components';
import { Text } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/services';

import { AiChoice } from './AiChoice';

interface ChooseAiStepProps extends Pick<ComponentProps<typeof StepScreen>, 'progress' | 'onBack'> {
  onDone: () => void;
}

export function ChooseAiStep({ onDone, ...stepProps }: ChooseAiStepProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const { aiMode } = useProfile();
  return (
    <StepScreen
      {...stepProps}
      title={t('step.title')}
      message={t('step.message')}
      footer={
        <>
          {aiMode === 'connector' && (
            <Text variant="small" color="textSecondary" align="center">
              {t('step.linkLater')}
            </Text>
          )}
          <Button label={t('common:actions.continue')} onPress={onDone} />
        </>
      }
    >
      <AiChoice />
    </StepScreen>
  );
}
