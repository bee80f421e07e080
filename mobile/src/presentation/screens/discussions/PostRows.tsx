import type { MemberSummary, Post } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PendingWrite } from '@core/pendingWrites';
import { useSession } from '@hooks/auth/useSession';
import { useFormatter } from '@hooks/useFormatter';
import {
  Avatar,
  Column,
  Icon,
  IconButton,
  LinkedText,
  RoleBadge,
  Row,
  Text,
} from '@presentation/components';
import { spacing } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { WriteRefusal, WriteStatusBadge } from '../pendingWrites/WriteStatus';
import { AuthorName } from './AuthorName';

const AVATAR_SIZE = 36;

interface PostLayoutProps {
  author: MemberSummary;
  /** Shown under the author's name. */
  status: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

function PostLayout({ author, status, action, children }: PostLayoutProps): ReactNode {
  return (
    <Row align="flex-start" gap="md" padding="lg">
      <Avatar member={author} size={AVATAR_SIZE} />
      <Column fill gap="sm">
        <Row align="flex-start">
          <Column fill gap="xxs">
            <AuthorName author={author} numberOfLines={2} variant="labelStrong" />
            <Row wrap gap="sm">
              {author.role !== 'student' && <RoleBadge role={author.role} />}
              {status}
            </Row>
          </Column>
          {action ? <Column style={styles.action}>{action}</Column> : null}
        </Row>
        {children}
      </Column>
    </Row>
  );
}

interface PostRowProps {
  post: Post;
  now: Date;
  /** Without it, the post has no menu button. */
  onOpenMenu?(): void;
}

export function PostRow({ post, now, onOpenMenu }: PostRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  if (post.deleted) {
    return (
      <Row gap="md" paddingX="lg" paddingY="md">
        <Column align="center" style={styles.avatarColumn}>
          <Icon name="cancel" size={16} />
        </Column>
        <Text variant="secondary">{t('discussions.postRemoved')}</Text>
      </Row>
    );
  }
  const time = formatRelativeTime(post.createdAt, now);
  return (
    <PostLayout
      author={post.author}
      status={
        <Text variant="caption">{joinDetails(time, post.editedAt && t('discussions.edited'))}</Text>
      }
      action={
        onOpenMenu && (
          <IconButton
            variant="plain"
            icon="dots-horizontal"
            label={t('discussions.postOptions', { name: post.author.fullName })}
            onPress={onOpenMenu}
          />
        )
      }
    >
      <LinkedText>{post.body}</LinkedText>
    </PostLayout>
  );
}

export function QueuedPostRow({ write }: { write: PendingWrite<'createPost'> }): ReactNode {
  const { member } = useSession();
  return (
    <PostLayout author={member} status={<WriteStatusBadge writes={[write]} />}>
      <LinkedText>{write.payload.body}</LinkedText>
      <WriteRefusal write={write} />
    </PostLayout>
  );
}

const styles = StyleSheet.create({
  avatarColumn: { width: AVATAR_SIZE },
  // The touch target extends into the row's padding, so that it adds no height.
  action: { marginTop: -spacing.md, marginRight: -spacing.md },
});
