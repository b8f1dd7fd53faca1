import { Box, Button, CloseButton, FileButton, Group, Image, Input } from '@mantine/core';
import { mdiCameraPlusOutline } from '@mdi/js';
import { LIMITS } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as createId } from 'uuid';
import { buildUrl, sendForm } from '../api/client';
import { createImageErrorMessages, getErrorMessage } from '../api/errorMessages';
import { Icon } from '../components/Icon';
import { useI18n } from '../hooks/useI18n';

const MAX_PHOTO_COUNT = LIMITS.workOrderAddedPhotoCount;
const THUMBNAIL_SIZE = '5.5rem';

/** Holds a form's photos. Each is uploaded when it is chosen. */
export function usePhotoUploads(initialIds: readonly string[] = []) {
  const [photoIds, setPhotoIds] = useState([...initialIds]);
  const [failures, setFailures] = useState<{ fileName: string; error: unknown }[]>([]);
  const upload = useMutation({
    mutationFn: async (files: File[]) => {
      setFailures([]);
      for (const file of files) {
        await sendForm<{ id: string }>('POST', `/photos/${createId()}`, { file }).then(
          ({ id }) => setPhotoIds((ids) => [...ids, id]),
          (error: unknown) => setFailures((others) => [...others, { fileName: file.name, error }]),
        );
      }
    },
  });
  return {
    photoIds,
    failures,
    isUploading: upload.isPending,
    isDirty: !upload.isIdle,
    addFiles: upload.mutate,
    removePhoto: (photoId: string) => setPhotoIds((ids) => ids.filter((id) => id !== photoId)),
  };
}

interface PhotoInputProps {
  uploads: ReturnType<typeof usePhotoUploads>;
  description?: string;
}

export function PhotoInput({ uploads, description }: PhotoInputProps) {
  const { t } = useI18n();
  const { photoIds, failures } = uploads;
  const resetRef = useRef<() => void>(null);
  const [hasTooMany, setHasTooMany] = useState(false);
  const overrides = createImageErrorMessages(t('console.photoInput.unusable'));
  const errors = hasTooMany
    ? [t('common.validation.tooManyAddedPhotos', { maxCount: MAX_PHOTO_COUNT })]
    : failures.map(({ fileName, error }) => `${fileName}: ${getErrorMessage(t, error, overrides)}`);

  function addFiles(files: File[]) {
    // Otherwise the browser ignores a second choice of the same file.
    resetRef.current?.();
    const exceedsLimit = photoIds.length + files.length > MAX_PHOTO_COUNT;
    setHasTooMany(exceedsLimit);
    if (!exceedsLimit) uploads.addFiles(files);
  }

  return (
    <Input.Wrapper
      label={t('console.photoInput.label')}
      labelElement="div"
      description={description}
      error={errors.join(' ')}
      errorProps={{ role: 'alert' }}
    >
      <Group gap="xs" my={4}>
        {photoIds.map((photoId, index) => (
          <Box key={photoId} pos="relative">
            <Image
              src={buildUrl(`/photos/${photoId}`, { size: 'thumbnail' })}
              alt=""
              w={THUMBNAIL_SIZE}
              h={THUMBNAIL_SIZE}
              radius="sm"
            />
            <CloseButton
              aria-label={t('console.photoInput.remove', { position: index + 1 })}
              pos="absolute"
              top={2}
              right={2}
              bg="white"
              onClick={() => uploads.removePhoto(photoId)}
            />
          </Box>
        ))}
        <FileButton
          multiple
          accept="image/jpeg,image/png,image/webp"
          resetRef={resetRef}
          onChange={addFiles}
        >
          {(props) => (
            <Button
              {...props}
              variant="outline"
              leftSection={<Icon path={mdiCameraPlusOutline} />}
              loading={uploads.isUploading}
            >
              {t('console.photoInput.add')}
            </Button>
          )}
        </FileButton>
      </Group>
    </Input.Wrapper>
  );
}
