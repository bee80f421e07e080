import type { Member } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@hooks/useServices';
import {
  IconTile,
  ListRow,
  RowCard,
  Text,
  TitledBlock,
  useConfirmation,
} from '@presentation/components';

export function ContactBlock({ member: { email, phone } }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices().device;
  const showConfirmation = useConfirmation();

  function openContactUrl(url: string): void {
    links.openUrl(url).catch(() =>
      showConfirmation({
        icon: 'cellphone-off',
        tone: 'warning',
        title: t('members.noContactAppTitle'),
        message: t('members.noContactAppMessage'),
      }),
    );
  }

  return (
    <TitledBlock title={t('members.contact')}>
      <RowCard>
        <ListRow
          leading={<IconTile icon="email-outline" hue="sky" />}
          title={t('members.fields.email')}
          subtitle={email}
          onPress={() => openContactUrl(`mailto:${email}`)}
        />
        {phone !== null && (
          <ListRow
            leading={<IconTile icon="phone-outline" hue="green" />}
            title={t('members.fields.phone')}
            subtitle={phone}
            onPress={() => openContactUrl(`tel:${phone.replace(/[^+\d]/g, '')}`)}
          />
        )}
      </RowCard>
      <Text variant="caption">{t('members.contactVisibility')}</Text>
    </TitledBlock>
  );
}
