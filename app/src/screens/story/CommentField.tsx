import { COMMENT, commentTextSchema } from '@crews/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { actInCrew } from '../../commands/crews';
import { usePhone } from '../../hooks/usePhone';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { describeError, describeInvalid } from '../../i18n/describeError';
import type { ShownPhoto } from '../../photos/shown';
import { IconButton } from '../../ui/Button';
import { FieldError, Input } from '../../ui/Field';
import { TOUCH, useTheme } from '../../ui/theme';

export interface Drafting {
  photo: ShownPhoto;
  draft: string;
  onDraft: (text: string) => void;
}

export function CommentField({ photo: { crewId, id: photoId }, draft, onDraft }: Drafting) {
  const { store, ports, usage } = usePhone();
  const words = useWords();
  const { t } = words;
  const { colors } = useTheme();
  const [saving, whileSaving] = useTask();
  const [failure, setFailure] = useState<string>();
  const { data: text, error } = commentTextSchema.safeParse(draft);
  const invalid = draft.trim() ? error?.issues[0]?.message : undefined;

  async function send() {
    if (!text) return;
    try {
      await actInCrew(store, {
        name: 'postComment',
        input: { crewId, photoId, commentId: ports.newId(), text },
      });
      usage.count('commentPosted');
      setFailure(undefined);
      onDraft('');
    } catch (cause) {
      // A toast would be behind the sheet.
      setFailure(describeError(words, cause));
    }
  }

  return (
    <>
      <View style={[styles.box, { backgroundColor: colors.track }]}>
        <Input
          multiline
          label={t('comments.add')}
          placeholder={t('comments.add')}
          aria-invalid={!!invalid}
          value={draft}
          onChangeText={onDraft}
          style={styles.input}
        />
        <IconButton
          tone="primary"
          icon={ArrowUp}
          label={t('comments.send')}
          disabled={!text || saving}
          onPress={() => whileSaving(send)}
        />
      </View>
      <FieldError error={describeInvalid(words, invalid, COMMENT.maxLength) ?? failure} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingEnd: 8, borderRadius: 22 },
  input: {
    flex: 1,
    minHeight: TOUCH + 16,
    maxHeight: 140,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 22,
    textAlignVertical: 'top',
  },
});
