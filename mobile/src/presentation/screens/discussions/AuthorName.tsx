import type { MemberSummary } from '@sivitas/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@presentation/components';

export function AuthorName({
  author,
  ...props
}: { author: MemberSummary } & ComponentProps<typeof Text>): ReactNode {
  const { t } = useTranslation();
  return (
    <Text {...props}>
      {author.fullName}
      {!author.active && <Text variant="secondary">{` ${t('common.formerMember')}`}</Text>}
    </Text>
  );
}
