import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { openWebLink } from '../../../components/openWebLink';
import { SectionHeader } from '../../../components/SectionHeader';
import { sizes, spacing } from '../../../theme';
import { listRunbookLinks } from '../runbookLinks';

export function IncidentRunbookSection({ incident }: { incident: Schemas['Incident'] }) {
  const description = incident.description.trim();
  const links = listRunbookLinks(incident);
  if (description === '' && links.length === 0) return null;

  return (
    <>
      <SectionHeader title={description === '' ? 'Links' : 'Description'} />
      <ListCard inset="text">
        {description !== '' && (
          <AppText selectable style={styles.description}>
            {description}
          </AppText>
        )}
        {links.map(({ title, url }) => (
          <ListRow
            key={url}
            role="link"
            icon={BookOpen}
            tone="accent"
            title={title}
            subtitle={url}
            trailing={<AppIcon icon={ExternalLink} size={sizes.iconSmall} />}
            hasChevron={false}
            onPress={() => openWebLink(url)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
