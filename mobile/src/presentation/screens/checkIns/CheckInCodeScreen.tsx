import { CHECK_IN_CODE_PERIOD_MS, getCheckInPhase, type CheckInCode } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ScreenProps } from '@core/routes';
import { useCheckInCodeQuery } from '@hooks/checkIns/checkInQueries';
import { useNow } from '@hooks/useNow';
import {
  Column,
  Hero,
  IconTile,
  ListRow,
  QueryFallback,
  RowCard,
  Screen,
  ScreenHeader,
  ScrollContent,
  ProgressBar,
  Text,
} from '@presentation/components';
import { brandColors, radius, spacing } from '@presentation/theme';
import { CheckInClosedView } from './CheckInClosedView';
import { ManagedActivityLoader } from './ManagedActivityLoader';
import { QrCode } from './QrCode';

/** How long a rotated code stays on screen while the next one loads. */
const RELOAD_ALLOWANCE_MS = 10_000;

function CodeCard({ code, url, rotatesInMs }: CheckInCode): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const qrSize = Math.min(width - 2 * (spacing.lg + spacing.xxl), height * 0.42);
  return (
    <Hero align="center" gap="md" padding="xxl" style={styles.card}>
      <QrCode text={url} size={qrSize} label={t('checkIns.code.qrLabel')} />
      <Text
        variant="hero"
        color={brandColors.onHero}
        maxFontSizeMultiplier={1}
        style={styles.digits}
      >
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Text>
      <Column gap="sm" style={{ width: qrSize }}>
        <ProgressBar hue="onHero" fraction={rotatesInMs / CHECK_IN_CODE_PERIOD_MS} />
        <Text role="timer" variant="label" align="center" color={brandColors.onHeroSecondary}>
          {t('checkIns.code.countdown', { seconds: Math.max(0, Math.floor(rotatesInMs / 1000)) })}
        </Text>
      </Column>
    </Hero>
  );
}

function RotatingCode({ activityId }: { activityId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCheckInCodeQuery(activityId);
  const ageMs = useNow(1000).getTime() - query.dataUpdatedAt;
  if (!query.data || ageMs > query.data.rotatesInMs + RELOAD_ALLOWANCE_MS) {
    return <QueryFallback query={query} skeleton="detail" />;
  }
  return (
    <>
      <CodeCard {...query.data} rotatesInMs={query.data.rotatesInMs - ageMs} />
      <RowCard>
        <ListRow
          leading={<IconTile icon="camera-outline" />}
          title={t('checkIns.code.scanTitle')}
          subtitle={t('checkIns.code.scanHint')}
        />
        <ListRow
          leading={<IconTile icon="dialpad" />}
          title={t('checkIns.code.typeTitle')}
          subtitle={t('checkIns.code.typeHint')}
        />
      </RowCard>
    </>
  );
}

export function CheckInCodeScreen({ route }: ScreenProps<'CheckInCode'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { activityId } = route.params;
  const title = t('checkIns.code.title');
  return (
    <ManagedActivityLoader activityId={activityId} title={title}>
      {activity => {
        const phase = getCheckInPhase(activity, now);
        return (
          <Screen header={<ScreenHeader title={title} subtitle={activity.title} />}>
            <ScrollContent>
              {phase === 'open' ? (
                <RotatingCode activityId={activityId} />
              ) : (
                <CheckInClosedView phase={phase} />
              )}
            </ScrollContent>
          </Screen>
        );
      }}
    </ManagedActivityLoader>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero },
  digits: { fontSize: 56, lineHeight: 68, letterSpacing: 4, fontVariant: ['tabular-nums'] },
});
