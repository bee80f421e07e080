import { postUpdateSchema, threadInputSchema } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useDiscussionQueue } from '@hooks/discussions/useDiscussionQueue';
import {
  FormScreen,
  FormTextField,
  getNextFieldProps,
  useValidatedForm,
} from '@presentation/components';

const formSchema = threadInputSchema.pick({ title: true }).extend(postUpdateSchema.shape);

export function ThreadFormScreen({ route, navigation }: ScreenProps<'ThreadForm'>): ReactNode {
  const { scope, scopeId, scopeName } = route.params;
  const { t } = useTranslation();
  const { enqueueThread, enqueuePost } = useDiscussionQueue();
  const form = useValidatedForm(formSchema, { title: '', body: '' });

  return (
    <FormScreen
      worksOffline
      title={t('discussions.newThread')}
      subtitle={scopeName}
      submitLabel={t('discussions.startThread')}
      successMessage={null}
      form={form}
      onSubmit={async ({ title, body }) => {
        const reference = enqueueThread({ scope, scopeId, title }, scopeName);
        enqueuePost({ ...reference, body }, title);
        return reference;
      }}
      onSaved={reference => navigation.replace('Thread', reference)}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="title"
        label={t('discussions.title')}
        placeholder={t('discussions.titlePlaceholder')}
        autoCapitalize="sentences"
        {...getNextFieldProps(form, 'body')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label={t('discussions.message')}
        placeholder={t('discussions.messagePlaceholder')}
        hint={t(`discussions.audience.${scope}`)}
        autoCapitalize="sentences"
      />
    </FormScreen>
  );
}
