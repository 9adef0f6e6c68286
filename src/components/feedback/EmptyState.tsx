import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Column, Text, type Tone } from '@/design-system';
import { useTranslation } from '@/i18n';

import { Button } from '../controls/Button';
import type { Action } from '../controls/types';
import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap={20} paddingX={16} paddingY={40}>
      <Box aria-hidden align="center" justify="center">
        <Card radius="sheet" style={[styles.backdrop, styles.leftBackdrop]} />
        <Card radius="sheet" style={[styles.backdrop, styles.rightBackdrop]} />
        <IconTile icon={icon} tone={tone} size="large" />
      </Box>
      <Column gap={8} style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children && <Column style={styles.extra}>{children}</Column>}
    </Column>
  );
}

export function NoSearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Search}
      tone="neutral"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage', { query })}
    />
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  icon?: LucideIcon;
  onRetry?: () => void;
}

export function ErrorState({
  title,
  message,
  icon = CircleAlert,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Box role="alert">
      <EmptyState
        icon={icon}
        tone="danger"
        title={title ?? t('states.errorTitle')}
        message={message ?? t('states.errorMessage')}
        action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', width: 60, height: 60, borderRadius: 18 },
  leftBackdrop: { transform: [{ translateX: -30 }, { translateY: 4 }, { rotate: '-12deg' }] },
  rightBackdrop: { transform: [{ translateX: 30 }, { translateY: 4 }, { rotate: '12deg' }] },
  text: { width: '100%', maxWidth: 320 },
  extra: { alignSelf: 'stretch' },
});
