import type { ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { Column, Text, transitions } from '@/design-system';
import { useTranslation } from '@/i18n';

import { Button, type ButtonVariant } from '../controls/Button';
import type { Action } from '../controls/types';
import { Card } from '../display/Card';
import { Scrim } from './Scrim';

export interface DialogProps {
  title: string;
  message?: string;
  buttons: readonly (Action & { variant?: ButtonVariant })[];
  cancelLabel?: string;
  onCancel: () => void;
}

export function Dialog({
  title,
  message,
  buttons,
  cancelLabel,
  onCancel,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <Animated.View entering={transitions.fadeIn} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Scrim onPress={onCancel} />
      <Card
        role="alertdialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onCancel}
        radius="sheet"
        padding={0}
        style={styles.dialog}
      >
        <ScrollView bounces={false}>
          <Column padding={24} gap={20}>
            <Column gap={8}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text color="textSecondary">{message}</Text> : null}
            </Column>
            <Column gap={8}>
              {buttons.map((button) => (
                <Button key={button.label} {...button} />
              ))}
              <Button
                label={cancelLabel ?? t('actions.cancel')}
                variant="neutral"
                onPress={onCancel}
              />
            </Column>
          </Column>
        </ScrollView>
      </Card>
    </Animated.View>
  );

  // iOS cannot present a Modal from the root while a Sheet is open or closing.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onCancel}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: { width: '100%', maxWidth: 360, maxHeight: '85%' },
});
