import type { EmailDelivery } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useEmailDeliveryQuery,
  useRetryEmailDeliveryMutation,
} from '@hooks/announcements/announcementQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import {
  Badge,
  Card,
  ListRow,
  Notice,
  OnlineButton,
  ProgressBar,
  QueryFallback,
  Row,
  RowCard,
  Stat,
  Text,
  useToast,
  type BadgeProps,
} from '@presentation/components';

const appearanceByStatus: Record<EmailDelivery['status'], Omit<BadgeProps, 'label'>> = {
  queued: { hue: 'gray', icon: 'clock-outline' },
  sending: { hue: 'sky', icon: 'email-fast-outline' },
  paused: { hue: 'amber', icon: 'pause' },
  sent: { hue: 'green', icon: 'check' },
  failed: { hue: 'rose', icon: 'alert-circle-outline' },
};

function RejectedRecipients({ delivery }: { delivery: EmailDelivery }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const count = delivery.rejectedCount;
  return (
    <>
      <Notice
        tone="warning"
        message={t('announcements.email.rejected', { count, formattedCount: formatNumber(count) })}
      />
      <RowCard>
        {delivery.rejectedRecipients.map(({ id, fullName, email }) => (
          <ListRow
            key={id}
            title={fullName}
            subtitle={email}
            onPress={() => navigation.navigate('MemberForm', { memberId: id })}
          />
        ))}
      </RowCard>
    </>
  );
}

export function EmailDeliveryCard({ announcementId }: { announcementId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { showSuccess, showFailure } = useToast();
  const query = useEmailDeliveryQuery(announcementId);
  const retryDelivery = useRetryEmailDeliveryMutation();
  if (!query.data) return <QueryFallback query={query} skeleton="cards" />;

  const { status, sentCount, pendingCount, rejectedCount, failedCount } = query.data;
  const refusedCount = rejectedCount + failedCount;
  const appearance = appearanceByStatus[status];

  return (
    <Card gap="md">
      <Row gap="sm">
        <Text fill role="heading" variant="heading">
          {t('announcements.email.title')}
        </Text>
        <Badge {...appearance} label={t(`announcements.email.statuses.${status}`)} />
      </Row>
      <Row gap="sm" align="flex-start">
        <Stat value={formatNumber(sentCount)} label={t('announcements.email.sentCount')} />
        <Stat value={formatNumber(pendingCount)} label={t('announcements.email.pendingCount')} />
        <Stat value={formatNumber(refusedCount)} label={t('announcements.email.failedCount')} />
      </Row>
      <ProgressBar
        hue={appearance.hue}
        fraction={sentCount / (sentCount + pendingCount + refusedCount)}
      />
      <Text variant="secondary">{t(`announcements.email.explanations.${status}`)}</Text>
      {rejectedCount > 0 && <RejectedRecipients delivery={query.data} />}
      {(refusedCount > 0 || status === 'paused') && (
        <OnlineButton
          variant="tonal"
          size="medium"
          icon="refresh"
          label={t('announcements.email.retry')}
          isBusy={retryDelivery.isPending}
          onPress={() =>
            retryDelivery.mutate(announcementId, {
              onSuccess: () => showSuccess(t('announcements.email.retried')),
              onError: showFailure,
            })
          }
        />
      )}
    </Card>
  );
}
