import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '@hooks/useAppStore';
import { brandColors } from '@presentation/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from './Stack';

/** Reports that the phone is offline, or that its storage refused a write. */
export function StatusBanner(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const hasStorageFailed = useAppSelector(state => state.deviceStatus.hasStorageFailed);
  const isSignedIn = useAppSelector(state => state.session.current !== null);
  const offlineMessage = t(isSignedIn ? 'common.offline.banner' : 'common.offline.signedOutBanner');

  return (
    <View style={{ paddingTop: top, backgroundColor: brandColors.banner }}>
      <Row
        accessible
        role="alert"
        aria-live="polite"
        justify="center"
        gap="sm"
        paddingX="lg"
        paddingY="sm"
      >
        <Icon
          name={hasStorageFailed ? 'alert-outline' : 'cloud-off-outline'}
          size={16}
          color={brandColors.onHero}
        />
        <Text variant="label" color={brandColors.onHero}>
          {hasStorageFailed ? t('common.offline.storageFailed') : offlineMessage}
        </Text>
      </Row>
    </View>
  );
}
