import type { MemberSummary } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@hooks/auth/useSession';
import {
  Avatar,
  Badge,
  Column,
  Hero,
  Icon,
  RoleBadge,
  Row,
  Text,
  Touchable,
  type IconName,
} from '@presentation/components';
import { brandColors, radius } from '@presentation/theme';

interface IdentityCardProps {
  member: MemberSummary;
  /** Makes the photo a button. */
  photoAction?: { icon: IconName; label: string; onPress(): void };
}

function Photo({ member, photoAction }: IdentityCardProps): ReactNode {
  return (
    <View style={styles.photoRing}>
      <Avatar member={member} size={72} />
      {photoAction && (
        <Touchable
          aria-label={photoAction.label}
          onPress={() => photoAction.onPress()}
          style={StyleSheet.absoluteFill}
        >
          <Column align="center" justify="center" style={styles.photoBadge}>
            <Icon name={photoAction.icon} size={16} color={brandColors.onAccent} />
          </Column>
        </Touchable>
      )}
    </View>
  );
}

function CardField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible style={styles.field}>
      <Text variant="caption" color={brandColors.onHeroSecondary}>
        {label}
      </Text>
      <Text selectable variant="bodyStrong" color={brandColors.onHero}>
        {value}
      </Text>
    </Column>
  );
}

/** A member's public fields, laid out as a campus ID card. */
export function IdentityCard({ member, photoAction }: IdentityCardProps): ReactNode {
  const { t } = useTranslation();
  const { institution } = useSession();
  return (
    <Hero gap="lg" padding="lg" style={styles.card}>
      <Row gap="sm">
        <Icon name="school-outline" size={18} color={brandColors.accent} />
        <Text fill variant="label" color={brandColors.onHeroSecondary}>
          {institution.name}
        </Text>
      </Row>
      <Row gap="lg">
        <Photo member={member} photoAction={photoAction} />
        <Column fill gap="sm">
          <Text
            role="heading"
            variant={member.fullName.length > 22 ? 'heading' : 'title'}
            color={brandColors.onHero}
          >
            {member.fullName}
          </Text>
          <Row wrap gap="xs">
            <RoleBadge role={member.role} />
            {!member.active && <Badge label={t('members.formerMember')} />}
          </Row>
        </Column>
      </Row>
      <Row wrap gap="md" align="flex-start">
        <CardField label={t('members.fields.memberNumber')} value={member.memberNumber} />
        {member.unit ? <CardField label={t('members.fields.unit')} value={member.unit} /> : null}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero },
  field: { flexGrow: 1, maxWidth: '100%' },
  photoRing: { borderWidth: 3, borderRadius: radius.pill, borderColor: brandColors.heroTrack },
  photoBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    backgroundColor: brandColors.accent,
  },
});
