import AtSign from 'lucide-react-native/icons/at-sign';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { BaseTextInput } from '../../../../components/BaseTextInput';
import { InputIconButton } from '../../../../components/InputIconButton';
import { Column, Row } from '../../../../components/Stack';
import { createStyles, sizes, spacing, typography } from '../../../../theme';
import { useTypingSignal } from '../../hooks/useTyping';
import { findMentionQuery } from '../../model/mentions';
import type { Conversation } from '../../types';
import { MentionSuggestions } from './MentionSuggestions';

const MAX_LINE_COUNT = 6;

interface ComposerInputProps {
  conversation: Conversation;
  text: string;
  placeholder: string;
  canCallTeam: boolean;
  onChangeText: (text: string) => void;
  leadingButton: ReactNode;
  trailingButton: ReactNode;
}

/** The text field with its buttons, and the suggestions for the mention at the cursor. */
export function ComposerInput(props: ComposerInputProps) {
  const { conversation, text, placeholder, canCallTeam, onChangeText, leadingButton, trailingButton } = props;
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const signalTyping = useTypingSignal(conversation.id);
  const [selectionEnd, setSelectionEnd] = useState(Infinity);
  const cursorIndex = Math.min(selectionEnd, text.length);
  const canMention = conversation.type !== 'direct';
  const mention = canMention ? findMentionQuery(text, cursorIndex) : undefined;

  function replaceBeforeCursor(startIndex: number, replacement: string) {
    onChangeText(text.slice(0, startIndex) + replacement + text.slice(cursorIndex));
    setSelectionEnd(startIndex + replacement.length);
    input.current?.focus();
  }

  function handleChangeText(nextText: string) {
    onChangeText(nextText);
    if (nextText !== '') signalTyping();
  }

  return (
    <>
      {mention && (
        <MentionSuggestions
          members={conversation.members}
          query={mention.query}
          canCallTeam={canCallTeam}
          onSelect={(handle) => replaceBeforeCursor(mention.start, `@${handle} `)}
        />
      )}
      <Row style={styles.alignedToBottom}>
        {leadingButton}
        <Row fill style={[styles.frame, styles.alignedToBottom]}>
          <Column fill style={styles.inputArea}>
            {/* The hidden copy gives the field its height, on every platform and also after the text is cleared. */}
            <AppText aria-hidden numberOfLines={MAX_LINE_COUNT} style={styles.sizingText}>
              {`${text}\u200b`}
            </AppText>
            <BaseTextInput
              ref={input}
              aria-label="Message"
              multiline
              placeholder={placeholder}
              value={text}
              onChangeText={handleChangeText}
              onSelectionChange={({ nativeEvent }) => setSelectionEnd(nativeEvent.selection.end)}
              style={[StyleSheet.absoluteFill, styles.input]}
            />
          </Column>
          {canMention && text === '' && (
            <InputIconButton icon={AtSign} label="Mention someone" onPress={() => replaceBeforeCursor(0, '@')} />
          )}
        </Row>
        {trailingButton}
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  alignedToBottom: { alignItems: 'flex-end' },
  frame: { paddingHorizontal: spacing.xl, borderRadius: sizes.touchTarget / 2, backgroundColor: colors.surfaceMuted },
  inputArea: { paddingVertical: spacing.lg },
  sizingText: { opacity: 0 },
  input: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
