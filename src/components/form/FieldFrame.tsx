import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Box, Column, Icon, Row, Text } from '@/design-system';
import { useTranslation } from '@/i18n';

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  /** Marks the label, and lets the user clear a picker to null. */
  isOptional?: boolean;
}

interface FieldFrameProps extends FieldProps {
  error?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  isOptional,
  error,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      <Row justify="space-between" paddingX={4}>
        <Text variant="small" weight="semibold">
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="textSecondary">
            {t('form.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Box paddingX={4}>
          <Text variant="small" color="textSecondary">
            {hint}
          </Text>
        </Box>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Row gap={4} paddingX={4}>
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text role="alert" variant="small" weight="medium" color="danger">
        {message}
      </Text>
    </Row>
  );
}
