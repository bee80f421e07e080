import {
  registrantMessageInputSchema,
  type Activity,
  type RegistrantMessage,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useMessagesQuery, useSendMessageMutation } from '@hooks/checkIns/checkInQueries';
import { useClientId } from '@hooks/useClientId';
import { useFormatter } from '@hooks/useFormatter';
import {
  Card,
  Column,
  FormScreen,
  FormTextField,
  LinkedText,
  Notice,
  Text,
  TitledBlock,
  useValidatedForm,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { ManagedActivityLoader } from './ManagedActivityLoader';

function SentMessageCard({ message }: { message: RegistrantMessage }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <Card gap="sm">
      <Column>
        <Text variant="labelStrong" numberOfLines={1}>
          {message.senderName}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            formatDateTime(message.createdAt, 'short'),
            t('checkIns.message.recipients', { count: message.recipientCount }),
          )}
        </Text>
      </Column>
      <LinkedText>{message.body}</LinkedText>
    </Card>
  );
}

function MessageForm({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const sentMessages = useMessagesQuery(activity.id).data ?? [];
  const sendMessage = useSendMessageMutation(activity.id);
  const form = useValidatedForm(registrantMessageInputSchema, { id: useClientId(), body: '' });

  return (
    <FormScreen
      title={t('checkIns.message.title')}
      subtitle={activity.title}
      submitLabel={t('checkIns.message.send')}
      successMessage={t('checkIns.message.sent')}
      form={form}
      onSubmit={input => sendMessage.mutateAsync(input)}
    >
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label={t('checkIns.message.body')}
        placeholder={t('checkIns.message.placeholder')}
        autoCapitalize="sentences"
      />
      <Notice message={t('checkIns.message.notice', { count: activity.registrationCount })} />
      {sentMessages.length > 0 && (
        <TitledBlock title={t('checkIns.message.sentEarlier')}>
          {sentMessages.map(message => (
            <SentMessageCard key={message.id} message={message} />
          ))}
        </TitledBlock>
      )}
    </FormScreen>
  );
}

export function RegistrantMessageScreen({ route }: ScreenProps<'RegistrantMessage'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ManagedActivityLoader
      activityId={route.params.activityId}
      title={t('checkIns.message.title')}
      skeleton="form"
    >
      {activity => <MessageForm activity={activity} />}
    </ManagedActivityLoader>
  );
}
