import type { MemberSummary } from '@sivitas/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@presentation/components';

export function AuthorName({
  author,
  numberOfLines,
  ...props
}: { author: MemberSummary } & ComponentProps<typeof Text>): ReactNode {
  const { t } = useTranslation();
  return (
    // Truncation would remove the former member label.
    <Text {...props} numberOfLines={author.active ? numberOfLines : undefined}>
      {author.fullName}
      {!author.active && <Text variant="secondary">{` ${t('common.formerMember')}`}</Text>}
    </Text>
  );
}
