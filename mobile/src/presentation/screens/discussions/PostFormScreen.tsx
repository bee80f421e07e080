import { postUpdateSchema } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useEditPostMutation } from '@hooks/discussions/discussionQueries';
import { FormScreen, FormTextField, useValidatedForm } from '@presentation/components';

export function PostFormScreen({ route }: ScreenProps<'PostForm'>): ReactNode {
  const { postId, body } = route.params;
  const { t } = useTranslation();
  const editPost = useEditPostMutation();
  const form = useValidatedForm(postUpdateSchema, { body });

  return (
    <FormScreen
      title={t('discussions.editPost')}
      form={form}
      onSubmit={update => editPost.mutateAsync({ postId, ...update })}
    >
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="body"
        label={t('discussions.message')}
        hint={t('discussions.editHint')}
        autoCapitalize="sentences"
      />
    </FormScreen>
  );
}
