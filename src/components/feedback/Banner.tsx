import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Box, CHROME_MAX_FONT_SCALE, Icon, Row, Text, type Tone } from '@/design-system';
import { useTranslation } from '@/i18n';

import { IconButton } from '../controls/IconButton';
import { PressableScale } from '../controls/PressableScale';
import { touchTargetStyle } from '../controls/touchTarget';
import type { Action } from '../controls/types';

/** True in a fixed footer, where a banner at the full font scale would cover the content. */
export const FooterContext = createContext(false);

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const maxFontScale = use(FooterContext) ? CHROME_MAX_FONT_SCALE : undefined;
  const isProblem = tone === 'danger' || tone === 'warning';
  const announcement = tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined;

  // iOS has no live regions.
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Row
      role={isProblem ? 'alert' : 'status'}
      aria-live={announcement ? undefined : 'polite'}
      align="flex-start"
      gap={0}
      radius="card"
      background={`${tone}Tint`}
    >
      <Row
        flex={1}
        align="flex-start"
        gap={12}
        paddingX={16}
        paddingTop={12}
        paddingBottom={action ? 0 : 12}
      >
        <Icon icon={icon ?? (isProblem ? CircleAlert : Info)} color={tone} />
        <Box flex={1}>
          {title ? (
            <Text variant="small" weight="semibold" maxFontSizeMultiplier={maxFontScale}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text
              variant="small"
              color={title ? 'textSecondary' : 'text'}
              maxFontSizeMultiplier={maxFontScale}
            >
              {message}
            </Text>
          ) : null}
          {action && (
            <PressableScale
              onPress={action.onPress}
              style={[touchTargetStyle, { alignItems: 'flex-start' }]}
            >
              <Text variant="small" weight="bold" color={tone}>
                {action.label}
              </Text>
            </PressableScale>
          )}
        </Box>
      </Row>
      {onDismiss && (
        <IconButton icon={X} label={t('actions.dismiss')} variant="plain" onPress={onDismiss} />
      )}
    </Row>
  );
}
