import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../theme';
import { SkeletonBlock } from './SkeletonBlock';
import { Column, Row } from './Stack';
import { SurfaceCard } from './SurfaceCard';

/** Placeholder cards in the shape of list rows. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <SurfaceCard key={index} style={[styles.card, { opacity: 1 - index / (rowCount + 2) }]}>
          <Row gap="lg">
            <SkeletonBlock width={sizes.tile} height={sizes.tile} radius={radii.tile} />
            <Column fill gap="lg">
              <SkeletonBlock width={index % 2 === 0 ? '88%' : '70%'} />
              <SkeletonBlock width="52%" height={10} />
            </Column>
          </Row>
        </SurfaceCard>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
});
