import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { IconButton } from '../controls/IconButton';
import { closeScreen } from './closeScreen';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface DetailScreenProps extends Omit<ComponentProps<typeof Screen>, 'header'> {
  title: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
}

export function DetailScreen({ title, actions, ...screenProps }: DetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const backButton = (
    <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={closeScreen} />
  );
  return (
    <Screen
      {...screenProps}
      header={
        <ScreenHeader title={title} leading={backButton}>
          {actions}
        </ScreenHeader>
      }
    />
  );
}
