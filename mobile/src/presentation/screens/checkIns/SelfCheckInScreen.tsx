import { getCheckInPhase, selfCheckInInputSchema, type ActivityDetail } from '@sivitas/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '@core/apiError';
import type { ScreenProps } from '@core/routes';
import { useActivityQuery } from '@hooks/activities/activityQueries';
import { useSelfCheckInMutation } from '@hooks/checkIns/checkInQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import {
  FooterLayout,
  OnlineButton,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
  StateView,
} from '@presentation/components';
import { describeFailure } from '@shared/failureMessages';
import { CheckInClosedView } from './CheckInClosedView';
import { CheckInPrompt } from './CheckInPrompt';
import { CodeInput } from './CodeInput';

interface SelfCheckInProps {
  activity: ActivityDetail;
  scannedCode: string;
}

function isCompleteCode(code: string): boolean {
  return selfCheckInInputSchema.safeParse({ code }).success;
}

function CodeForm({ activity, scannedCode }: SelfCheckInProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: submitCode, isPending, error } = useSelfCheckInMutation(activity.id);
  const [code, setCode] = useState(isCompleteCode(scannedCode) ? scannedCode : '');

  // A code is about to expire, so a complete one is sent without a tap, whether scanned or typed.
  useEffect(() => {
    if (!isCompleteCode(code)) return;
    submitCode(code, {
      onError(failure) {
        if (getFailureCode(failure) === 'check_in_code_invalid') setCode('');
      },
    });
  }, [code, submitCode]);

  return (
    <FooterLayout
      footer={
        <OnlineButton
          label={t('checkIns.self.submit')}
          isBusy={isPending}
          isDisabled={!isCompleteCode(code)}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScrollContent gap="lg">
        <CheckInPrompt title={t('checkIns.self.heading')} hint={t('checkIns.self.rotationHint')} />
        <CodeInput
          code={code}
          errorMessage={error ? describeFailure(t, error) : undefined}
          onChange={setCode}
        />
      </ScrollContent>
    </FooterLayout>
  );
}

function SelfCheckInContent({ activity, scannedCode }: SelfCheckInProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const phase = getCheckInPhase(activity, useNow());
  const viewAction = {
    label: t('checkIns.self.viewActivity'),
    onPress: () => navigation.popTo('ActivityDetail', { activityId: activity.id }),
  };

  if (activity.registrationStatus !== 'registered') {
    return (
      <StateView
        hue="amber"
        icon="account-alert-outline"
        title={t('checkIns.self.notRegistered')}
        message={t('errors.codes.registration_required')}
        action={viewAction}
      />
    );
  }
  if (activity.checkedInAt && phase !== 'unavailable') {
    const awaitsCertificate = activity.certificatesEnabled && phase !== 'ended';
    return (
      <StateView
        hue="green"
        icon="check-bold"
        title={t('checkIns.self.successTitle')}
        message={t(awaitsCertificate ? 'checkIns.certificate.afterEnd' : 'checkIns.self.recorded')}
        action={viewAction}
      />
    );
  }
  if (phase !== 'open') return <CheckInClosedView phase={phase} />;
  return <CodeForm activity={activity} scannedCode={scannedCode} />;
}

export function SelfCheckInScreen({ route }: ScreenProps<'SelfCheckIn'>): ReactNode {
  const { t } = useTranslation();
  const { activityId, code = '' } = route.params;
  const query = useActivityQuery(activityId);
  const title = t('checkIns.self.title');
  if (!query.data) return <QueryFallbackScreen title={title} query={query} skeleton="form" />;
  return (
    <Screen header={<ScreenHeader title={title} subtitle={query.data.title} />}>
      <SelfCheckInContent activity={query.data} scannedCode={code} />
    </Screen>
  );
}
