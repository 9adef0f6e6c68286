import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconTile, Logo, RECORD_APPEARANCE, SectionLabel } from '@/components';
import { Column, GUTTER, Icon, Row, Text } from '@/design-system';
import { useTranslation } from '@/i18n';

import { ChatScrollView } from './ChatScrollView';

const EXAMPLE_KINDS = ['grocery', 'task', 'transaction'] as const;

export function ChatEmptyState({
  onSendExample,
}: {
  onSendExample(text: string): void;
}): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <ChatScrollView contentContainerStyle={styles.content}>
      <Column align="center" justify="center" gap={8} style={styles.introduction}>
        <Logo size={56} />
        <Text role="heading" variant="title" align="center">
          {t('empty.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('empty.message')}
        </Text>
      </Column>
      <SectionLabel title={t('empty.tryOne')} />
      {EXAMPLE_KINDS.map((kind) => (
        <Card key={kind} padding={12} onPress={() => onSendExample(t(`empty.examples.${kind}`))}>
          <Row gap={12}>
            <IconTile {...RECORD_APPEARANCE[kind]} size="small" />
            <Text variant="small" weight="medium" flex={1}>
              {t(`empty.examples.${kind}`)}
            </Text>
            <Icon icon={ArrowUpRight} size={16} color="textSecondary" />
          </Row>
        </Card>
      ))}
    </ChatScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
  introduction: { flexGrow: 1, alignSelf: 'center', maxWidth: 320, paddingBottom: 8 },
});
