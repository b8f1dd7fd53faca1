import { Group, Stack, Text } from '@mantine/core';
import { PhotoGallery } from '../../components/PhotoGallery';
import { useI18n } from '../../hooks/useI18n';

interface ProofPhotosProps {
  caption: string;
  beforePhotoIds: readonly string[];
  afterPhotoIds: readonly string[];
}

export function ProofPhotos({ caption, beforePhotoIds, afterPhotoIds }: ProofPhotosProps) {
  const { t } = useI18n();
  const createSide = (heading: string, ids: readonly string[]) => ({
    heading,
    photos: ids.map((id) => ({ id, caption: `${caption} (${heading})` })),
  });
  const sides = [
    createSide(t('common.proof.before'), beforePhotoIds),
    createSide(t('common.proof.after'), afterPhotoIds),
  ].filter((side) => side.photos.length > 0);
  if (sides.length === 0) return null;
  return (
    <Group align="start">
      {sides.map(({ heading, photos }) => (
        <Stack key={heading} gap={4}>
          <Text size="sm" fw={600} c="dimmed">
            {heading}
          </Text>
          <PhotoGallery photos={photos} viewerPhotos={sides.flatMap((side) => side.photos)} />
        </Stack>
      ))}
    </Group>
  );
}
