import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { Column, Row } from '../../../components/Stack';
import { radii } from '../../../theme';

export function IncidentSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="lg">
      <Row gap="sm">
        <SkeletonBlock width={76} height={22} />
        <SkeletonBlock width={120} height={22} />
      </Row>
      <SkeletonBlock width="85%" height={22} />
      <SkeletonBlock height={56} radius={radii.card} />
      <SkeletonBlock height={210} radius={radii.card} />
      <SkeletonBlock height={140} radius={radii.card} />
    </Column>
  );
}
