import { Stack } from '@mantine/core';
import { formatAnswer, getItemOutcomes, hasSite, type WorkOrder } from '@tallywalk/core';
import difference from 'lodash/difference.js';
import { useCurrentUser } from '../../api/session';
import { PhotoGallery } from '../../components/PhotoGallery';
import { TextLink } from '../../components/TextLink';
import { UserText } from '../../components/UserText';
import { useI18n } from '../../hooks/useI18n';

/** A link to the order's inspection. A reader without its site gets the one item instead. */
export function SourceInspection({ order }: { order: WorkOrder }) {
  const i18n = useI18n();
  const user = useCurrentUser();
  const { inspectionId, sourceItem } = order;
  const label = i18n.t('console.workOrders.job.inspection');
  if (hasSite(user, order.siteId))
    return <TextLink to={`/inspections/${inspectionId}`}>{label}</TextLink>;

  const [outcome] = sourceItem ? getItemOutcomes(sourceItem, sourceItem.results) : [];
  if (!outcome) return label;
  const photos = difference(outcome.photoIds, order.photoIds).map((id) => ({
    id,
    caption: outcome.label,
  }));
  return (
    <Stack gap={6}>
      {`${outcome.label} (${formatAnswer(i18n, outcome)})`}
      {!order.description.includes(outcome.note) && <UserText>{outcome.note}</UserText>}
      {photos.length > 0 && <PhotoGallery photos={photos} />}
    </Stack>
  );
}
