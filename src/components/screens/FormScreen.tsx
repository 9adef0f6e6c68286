import { useSelector, type AnyFormApi } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { playHaptic, Row } from '@/design-system';
import { useTranslation } from '@/i18n';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import type { Action } from '../controls/types';
import { Banner } from '../feedback/Banner';
import { closeScreen } from './closeScreen';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { useLeaveGuard } from './useLeaveGuard';

interface FormScreenProps {
  /** The result of `useAppForm`. Its `onSubmit` saves and must not navigate. */
  form: AnyFormApi;
  title: string;
  /** Adds a second submit button, whose `onPress` runs after a successful submit. */
  secondarySubmit?: Action;
  /** Runs before each submit. Resolving to false cancels the submit. */
  confirmSubmit?: () => Promise<boolean>;
  /** Navigates after a successful submit. The default closes the screen. */
  onSaved?: () => void;
  /** Adds a delete button, which also closes the screen. */
  onDelete?: () => void;
  children: ReactNode;
}

export function FormScreen({
  form,
  title,
  secondarySubmit,
  confirmSubmit,
  onSaved = closeScreen,
  onDelete,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasChanges = useSelector(form.store, (state) => !state.isDefaultValue);
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  // The invalid field may be scrolled out of view.
  const hasErrors = useSelector(
    form.store,
    (state) => state.submissionAttempts > 0 && !state.isFieldsValid,
  );
  const disableLeaveGuard = useLeaveGuard(hasChanges);
  const [status, setStatus] = useState<'editing' | 'failed' | 'closing'>('editing');
  // The buttons stay on screen during the closing transition, where a press would save twice.
  const isClosing = status === 'closing';

  function leaveScreen(navigate: () => void): void {
    setStatus('closing');
    Keyboard.dismiss();
    disableLeaveGuard();
    navigate();
  }

  async function submitForm(onSubmitted?: () => void): Promise<void> {
    setStatus('editing');
    if (confirmSubmit && !(await confirmSubmit())) return;
    await form.handleSubmit();
    const { isSubmitSuccessful } = form.store.state;
    playHaptic(isSubmitSuccessful ? 'success' : 'warning');
    if (!isSubmitSuccessful) return;
    onSubmitted?.();
    leaveScreen(onSaved);
  }

  function deleteRecord(): void {
    playHaptic('warning');
    onDelete?.();
    leaveScreen(closeScreen);
  }

  const showFailure = (): void => setStatus('failed');

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          leading={<IconButton icon={X} label={t('actions.close')} onPress={closeScreen} />}
        >
          {onDelete && (
            <IconButton
              icon={Trash}
              label={t('actions.delete')}
              variant="danger"
              disabled={isClosing}
              onPress={deleteRecord}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          {status === 'failed' && <Banner tone="danger" message={t('form.saveFailed')} />}
          {hasErrors && <Banner tone="danger" message={t('form.hasErrors')} />}
          <Row wrap>
            {secondarySubmit && (
              <Button
                label={secondarySubmit.label}
                variant="secondary"
                isFlexible
                disabled={isSubmitting || isClosing}
                onPress={() => submitForm(secondarySubmit.onPress).catch(showFailure)}
              />
            )}
            <Button
              label={t('actions.save')}
              isFlexible
              isLoading={isSubmitting}
              disabled={isClosing}
              onPress={() => submitForm().catch(showFailure)}
            />
          </Row>
        </>
      }
    >
      {children}
    </Screen>
  );
}
