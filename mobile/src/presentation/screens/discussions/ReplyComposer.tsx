import { MAX_POST_LENGTH, postUpdateSchema } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraft } from '@hooks/useDraft';
import { Column, IconButton, Input, Notice, Row } from '@presentation/components';
import { radius, sizes } from '@presentation/theme';

interface ReplyComposerProps {
  threadId: string;
  isLocked: boolean;
  onSend(body: string): void;
}

export function ReplyComposer({ threadId, isLocked, onSend }: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const [draft = '', setDraft] = useDraft(`reply:${threadId}`);
  const reply = postUpdateSchema.safeParse({ body: draft }).data;

  function sendReply(): void {
    if (!reply) return;
    onSend(reply.body);
    setDraft(undefined);
  }

  return (
    <>
      {isLocked && (
        <Notice tone="neutral" icon="lock-outline" message={t('discussions.lockedNotice')} />
      )}
      {!reply && draft.length > MAX_POST_LENGTH && (
        <Notice tone="error" message={t('errors.fields.too_long', { limit: MAX_POST_LENGTH })} />
      )}
      {/* A draft stays readable when the thread is locked while it is being typed. */}
      {(!isLocked || draft !== '') && (
        <Row gap="sm" align="flex-end">
          <Input
            multiline
            label={t('discussions.writeReply')}
            placeholder={t('discussions.writeReply')}
            autoCapitalize="sentences"
            value={draft}
            onChangeText={text => setDraft(text || undefined)}
            boxStyle={styles.box}
            style={[styles.text, draft === '' && styles.emptyText]}
          />
          <Column paddingY="xxs">
            <IconButton
              variant="primary"
              icon="send"
              label={t('discussions.send')}
              isDisabled={!reply || isLocked}
              onPress={sendReply}
            />
          </Column>
        </Row>
      )}
    </>
  );
}

// The box adds a border of 1 above and below.
const SINGLE_LINE_HEIGHT = sizes.input - 2;

const styles = StyleSheet.create({
  box: { flex: 1, borderRadius: radius.sheet },
  text: { minHeight: SINGLE_LINE_HEIGHT, maxHeight: 3 * SINGLE_LINE_HEIGHT },
  emptyText: { height: SINGLE_LINE_HEIGHT },
});
