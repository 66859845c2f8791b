import { StyleSheet } from 'react-native';

import { useConnection } from '../../../../api';
import { AppText } from '../../../../components/AppText';
import { openWebLink } from '../../../../components/openWebLink';
import { useOpenLink } from '../../../../navigation/links';
import { splitText } from '../../model/textSegments';
import type { ConversationMember, ThreadMessage } from '../../types';
import type { BubblePalette } from '../palette';

interface MessageTextProps {
  message: ThreadMessage;
  members: ConversationMember[];
  palette: BubblePalette;
}

export function MessageText({ message, members, palette }: MessageTextProps) {
  const { serverUrl } = useConnection();
  const openAppLink = useOpenLink();

  function openHref(href: string) {
    const url = href.replace(`${serverUrl}/links/`, 'nocturn://');
    if (url.startsWith('nocturn://')) openAppLink(url);
    else openWebLink(url);
  }

  return (
    <AppText color={palette.text} style={styles.text}>
      {splitText(message, members).map(({ text, href, isMention }, index) => {
        if (href) {
          return (
            <AppText
              key={index}
              role="link"
              color={palette.emphasis}
              style={styles.link}
              onPress={() => openHref(href)}
            >
              {text}
            </AppText>
          );
        }
        if (!isMention) return text;
        return (
          <AppText key={index} variant="bodyStrong" color={palette.emphasis}>
            {text}
          </AppText>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Arabic and Hebrew align to the right.
  text: { textAlign: 'auto' },
  link: { textDecorationLine: 'underline' },
});
