import { Center, Group, Modal, UnstyledButton } from '@mantine/core';
import isEqual from 'lodash/isEqual.js';
import { useDisclosure } from '@mantine/hooks';
import { mdiImageOffOutline } from '@mdi/js';
import { type KeyboardEvent, useState } from 'react';
import { buildUrl } from '../api/client';
import { useI18n } from '../hooks/useI18n';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Pager } from './Pager';
import classes from './PhotoGallery.module.css';

interface GalleryPhoto {
  id: string;
  caption: string;
}

function Photo({ photo, size }: { photo: GalleryPhoto; size?: 'thumbnail' }) {
  const { t } = useI18n();
  const [hasFailed, setHasFailed] = useState(false);
  if (!hasFailed) {
    return (
      <img
        src={buildUrl(`/photos/${photo.id}`, { size })}
        alt={size ? '' : photo.caption}
        loading="lazy"
        onError={() => setHasFailed(true)}
      />
    );
  }
  return size ? (
    <Icon path={mdiImageOffOutline} size={28} />
  ) : (
    <EmptyState
      icon={mdiImageOffOutline}
      title={t('console.photos.loadFailed')}
      description={t('console.photos.loadFailedHint')}
    />
  );
}

interface PhotoGalleryProps {
  photos: GalleryPhoto[];
  /** What the viewer steps through. Contains the same objects as `photos`, and may have more. */
  viewerPhotos?: GalleryPhoto[];
}

export function PhotoGallery({ photos, viewerPhotos = photos }: PhotoGalleryProps) {
  const { t } = useI18n();
  const [isViewerOpen, viewer] = useDisclosure();
  const [viewedIndex, setViewedIndex] = useState(0);
  const viewedPhoto = viewerPhotos[viewedIndex];
  const photoCount = viewerPhotos.length;

  function moveViewer(offset: number) {
    setViewedIndex((viewedIndex + offset + photoCount) % photoCount);
  }

  function handleKeyDown({ key }: KeyboardEvent) {
    if (key === 'ArrowLeft') moveViewer(-1);
    if (key === 'ArrowRight') moveViewer(1);
  }

  return (
    <Group gap="xs">
      {photos.map((photo, photoIndex) => (
        <UnstyledButton
          key={photo.id}
          className={classes.thumbnail}
          aria-label={t('console.photos.open', {
            position: photoIndex + 1,
            caption: photo.caption,
          })}
          onClick={() => {
            setViewedIndex(viewerPhotos.findIndex((entry) => isEqual(entry, photo)));
            viewer.open();
          }}
        >
          <Photo photo={photo} size="thumbnail" />
        </UnstyledButton>
      ))}
      <Modal
        opened={isViewerOpen}
        onClose={viewer.close}
        title={viewedPhoto?.caption}
        size="64rem"
        onKeyDown={handleKeyDown}
      >
        <Center className={classes.viewer}>
          {viewedPhoto && <Photo key={viewedPhoto.id} photo={viewedPhoto} />}
        </Center>
        {photoCount > 1 && (
          <Pager
            unit="photo"
            summary={t('console.photos.position', { position: viewedIndex + 1, total: photoCount })}
            onPrevious={() => moveViewer(-1)}
            onNext={() => moveViewer(1)}
          />
        )}
      </Modal>
    </Group>
  );
}
