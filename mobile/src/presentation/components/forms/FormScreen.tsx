import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useTheme } from '@presentation/theme';
import { Button } from '../controls/Button';
import { OnlineButton } from '../controls/OnlineButton';
import { Notice } from '../display/Notice';
import { Text } from '../display/Text';
import { ScreenHeader } from '../layout/Headers';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { Column } from '../layout/Stack';
import { useToast } from '../overlays/ToastProvider';
import { useConfirmation } from '../overlays/useConfirmation';
import { pickChangedFields } from './pickChangedFields';
import { useFormSubmit, type ValidatedForm } from './useValidatedForm';

interface FormScreenProps<Values extends FieldValues, Output, Result> {
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  form: ValidatedForm<Values, Output>;
  /** Defaults to "Save changes". */
  submitLabel?: string;
  /** Defaults to "Changes saved". Null shows no toast. */
  successMessage?: string | null;
  worksOffline?: boolean;
  /** An edit sends only `changes`, which keeps what someone else saved while the form was open. */
  onSubmit(values: Output, changes: Partial<Output>): Promise<Result>;
  /**
   * Returns true if it has shown the failure itself, for example with `form.setError`. If it offers
   * to save anyway, it passes that request's result to `markSaved`.
   */
  onFailure?(error: unknown, markSaved: (result: Result) => void): boolean;
  /** Defaults to going back. */
  onSaved?(result: Result): void;
  children: ReactNode;
}

/** Asks before the member leaves a screen that has unsaved changes. */
function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showConfirmation = useConfirmation();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    showConfirmation({
      icon: 'pencil-off-outline',
      tone: 'danger',
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      cancelLabel: t('common.form.keepEditing'),
      action: {
        label: t('common.actions.discard'),
        worksOffline: true,
        onConfirm: () => navigation.dispatch(data.action),
      },
    }),
  );
}

/** A screen of fields with its save button, progress, errors, toast and discard question. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  title,
  subtitle,
  headerActions,
  form,
  submitLabel,
  successMessage,
  worksOffline,
  onSubmit,
  onFailure,
  onSaved,
  children,
}: FormScreenProps<Values, Output, Result>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { showSuccess } = useToast();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const hasFieldErrors = Object.keys(errors).some(name => name !== 'root');
  const SubmitButton = worksOffline ? Button : OnlineButton;
  useDiscardGuard(isDirty && !saved);

  const submitForm = useFormSubmit(form, async values => {
    const changes = pickChangedFields(form.formState.defaultValues, values);
    try {
      setSaved({ result: await onSubmit(values, changes) });
    } catch (error) {
      if (!onFailure?.(error, result => setSaved({ result }))) throw error;
    }
  });

  // Leaving happens in an effect, after the render that has turned the discard guard off.
  const leaveScreen = useEffectEvent((result: Result) => {
    if (successMessage !== null) showSuccess(successMessage ?? t('common.form.saved'));
    if (onSaved) onSaved(result);
    else navigation.goBack();
  });
  useEffect(() => {
    if (saved) leaveScreen(saved.result);
  }, [saved]);

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} actions={headerActions} />}
      footer={
        <>
          {errors.root?.message ? <Notice tone="error" message={errors.root.message} /> : null}
          {/* The invalid field can be out of view, and only a text input can take the focus. */}
          {hasFieldErrors && (
            <Text variant="caption" align="center" color={colors.danger}>
              {t('common.form.checkFields')}
            </Text>
          )}
          <SubmitButton
            label={submitLabel ?? t('common.actions.saveChanges')}
            isBusy={isSubmitting || saved !== null}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Column gap="lg" paddingY="sm">
          {children}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
