import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';

import { Box, CHROME_MAX_FONT_SCALE, Column, GUTTER, Row, sizes, Text } from '@/design-system';
import { useTranslation } from '@/i18n';

import { IconButton } from '../controls/IconButton';
import { IconTile } from '../display/IconTile';
import { ProgressBar } from '../display/Progress';
import { Screen } from './Screen';

interface StepScreenProps {
  /** `step` starts at 1. */
  progress?: { step: number; stepCount: number };
  onBack?: () => void;
  icon?: LucideIcon;
  title: string;
  message?: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** One question of a sign-in or onboarding flow. */
export function StepScreen({
  progress,
  onBack,
  icon,
  title,
  message,
  footer,
  children,
}: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <Row gap={16} paddingX={GUTTER} style={{ minHeight: sizes.header }}>
      {onBack && <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={onBack} />}
      {progress && (
        <Column flex={1} gap={8}>
          <Text aria-hidden variant="caption" color="textSecondary">
            {t('step', progress)}
          </Text>
          <ProgressBar
            label={t('step', progress)}
            percent={(100 * progress.step) / progress.stepCount}
          />
        </Column>
      )}
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      {icon && (
        <Box paddingTop={8}>
          <IconTile icon={icon} size="large" />
        </Box>
      )}
      <Column gap={8}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
      </Column>
      {children}
    </Screen>
  );
}
