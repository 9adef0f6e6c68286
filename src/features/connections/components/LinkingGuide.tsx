import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';

import { Button, Card, SectionLabel, SegmentedControl, useToast } from '@/components';
import { Box, Column, Row, Text } from '@/design-system';
import { useTranslation } from '@/i18n';

const ASSISTANTS = ['claude', 'chatGpt'] as const;
type Assistant = (typeof ASSISTANTS)[number];

const ASSISTANT_NAMES: Record<Assistant, string> = { claude: 'Claude', chatGpt: 'ChatGPT' };

function buildSetupUrl(assistant: Assistant, address: string): string {
  if (assistant === 'chatGpt') return 'https://chatgpt.com/plugins';
  const query = new URLSearchParams({
    modal: 'add-custom-connector',
    connectorName: 'Beres',
    connectorUrl: address,
  });
  return `https://claude.ai/customize/connectors?${query}`;
}

export function LinkingGuide({ address }: { address: string }): ReactElement {
  const { t } = useTranslation('connections');
  const { showToast } = useToast();
  const [assistant, setAssistant] = useState<Assistant>('claude');
  const steps = [
    t(`guide.${assistant}.navigate`),
    t(`guide.${assistant}.paste`),
    t('guide.enterCode'),
  ];

  function openSetupPage(): void {
    openURL(buildSetupUrl(assistant, address)).catch(() =>
      showToast({ message: t('guide.openFailed'), isError: true }),
    );
  }

  return (
    <Column gap={8}>
      <SectionLabel title={t('guide.title')} />
      <Card gap={16}>
        <SegmentedControl
          segments={ASSISTANTS.map((value) => ({ value, label: ASSISTANT_NAMES[value] }))}
          value={assistant}
          onChange={setAssistant}
        />
        {steps.map((step, index) => (
          <Row key={step} gap={12} align="flex-start">
            <Box
              align="center"
              padding={4}
              radius="full"
              background="accentTint"
              style={{ minWidth: 24 }}
            >
              <Text variant="caption" weight="bold" color="accent">
                {index + 1}
              </Text>
            </Box>
            <Text flex={1} variant="small">
              {step}
            </Text>
          </Row>
        ))}
        <Column gap={8}>
          <Button
            icon={ExternalLink}
            label={t('guide.open', { name: ASSISTANT_NAMES[assistant] })}
            variant="secondary"
            size="small"
            onPress={openSetupPage}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t(`guide.${assistant}.plans`)}
          </Text>
        </Column>
      </Card>
    </Column>
  );
}
