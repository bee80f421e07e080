import type { Certificate } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useSession } from '@hooks/auth/useSession';
import { useCertificateQuery } from '@hooks/checkIns/checkInQueries';
import { useFormatter } from '@hooks/useFormatter';
import { useServices } from '@hooks/useServices';
import {
  Card,
  Column,
  Hero,
  IconButton,
  KawungFlower,
  OnlineButton,
  QueryContent,
  Row,
  Screen,
  ScreenHeader,
  Text,
  useFileDownload,
  useToast,
} from '@presentation/components';
import { brandColors } from '@presentation/theme';
import { QrCode } from './QrCode';

function CertificateCard({ certificate }: { certificate: Certificate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { institution } = useSession();
  return (
    <Card padding="none">
      <Hero paddingX="xl" paddingY="xxxl">
        <Row gap="lg">
          <KawungFlower size={48} color={brandColors.onHero} accentColor={brandColors.accent} />
          <Column fill>
            <Text variant="title" color={brandColors.onHero}>
              {institution.name}
            </Text>
            <Text selectable variant="label" color={brandColors.onHeroSecondary}>
              {t('checkIns.certificate.number', { number: certificate.number })}
            </Text>
          </Column>
        </Row>
      </Hero>
      <Column gap="lg" padding="xl">
        <Column>
          <Text variant="secondary">{t('checkIns.certificate.awardedTo')}</Text>
          <Text variant="headline" maxFontSizeMultiplier={1.3}>
            {certificate.fullName}
          </Text>
        </Column>
        <Column gap="xxs">
          <Text variant="secondary">{t('checkIns.certificate.participantIn')}</Text>
          <Text variant="heading">{certificate.activityTitle}</Text>
          <Text variant="secondary">{formatDate(certificate.startAt, 'full')}</Text>
        </Column>
      </Column>
    </Card>
  );
}

function VerificationCard({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padding="md">
      <Row gap="md">
        <QrCode text={url} size={112} label={t('checkIns.certificate.qrLabel')} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{t('checkIns.certificate.verifyTitle')}</Text>
          <Text variant="secondary">{t('checkIns.certificate.verifyHint')}</Text>
        </Column>
      </Row>
    </Card>
  );
}

export function CertificateScreen({ route }: ScreenProps<'Certificate'>): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices().device;
  const { showFailure } = useToast();
  const { openFile, saveFile } = useFileDownload();
  const query = useCertificateQuery(route.params.activityId);
  const certificate = query.data;

  const shareButton = certificate && (
    <IconButton
      icon="share-variant-outline"
      label={t('checkIns.certificate.share')}
      onPress={() => links.shareText(certificate.verificationUrl).catch(showFailure)}
    />
  );
  const footer = certificate && (
    <Row gap="sm" align="flex-start">
      <OnlineButton
        fill
        variant="tonal"
        label={t('checkIns.certificate.save')}
        onPress={() => saveFile(certificate)}
      />
      <OnlineButton
        fill
        label={t('checkIns.certificate.open')}
        onPress={() => openFile(certificate)}
      />
    </Row>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('checkIns.certificate.title')} actions={shareButton} />}
      footer={footer}
    >
      <QueryContent query={query}>
        {loadedCertificate => (
          <>
            <CertificateCard certificate={loadedCertificate} />
            <VerificationCard url={loadedCertificate.verificationUrl} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
