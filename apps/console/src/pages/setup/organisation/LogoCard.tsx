import { Button, FileButton, Group, Image, Input, Paper, Stack } from '@mantine/core';
import type { LogoReply } from '@tallywalk/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { requestJson, sendForm } from '../../../api/client';
import { createImageErrorMessages, getErrorMessage } from '../../../api/errorMessages';
import { QueryContent } from '../../../components/QueryContent';
import { SectionCard } from '../../../components/SectionCard';
import { useI18n } from '../../../hooks/useI18n';

const LOGO_PATH = '/admin/organisation/logo';
const queryKey = ['logo'];

/** `null` removes the logo. */
function saveLogo(file: File | null): Promise<LogoReply> {
  if (!file) return requestJson<LogoReply>(LOGO_PATH, { method: 'DELETE' });
  return sendForm<LogoReply>('PUT', LOGO_PATH, { file });
}

export function LogoCard() {
  const { t } = useI18n();
  const queryClient = useQueryClient();
  const resetRef = useRef<() => void>(null);
  const logoQuery = useQuery({
    queryKey,
    queryFn: ({ signal }) => requestJson<LogoReply>(LOGO_PATH, { signal }),
  });
  const save = useMutation({
    mutationFn: saveLogo,
    onSuccess: (reply) => queryClient.setQueryData(queryKey, reply),
  });
  const overrides = createImageErrorMessages(t('console.review.logo.unusable'));

  function uploadFile(file: File | null) {
    // Otherwise the browser ignores a second choice of the same file.
    resetRef.current?.();
    if (file) save.mutate(file);
  }

  return (
    <SectionCard
      title={t('console.review.logo.title')}
      description={t('console.review.logo.description')}
    >
      <QueryContent query={logoQuery}>
        {({ dataUrl }) => (
          <Stack gap="xs" align="flex-start">
            {dataUrl && (
              <Paper withBorder p="sm" bg="white">
                <Image
                  src={dataUrl}
                  alt={t('console.review.logo.title')}
                  w={208}
                  h={77}
                  fit="contain"
                />
              </Paper>
            )}
            <Group gap="xs">
              <FileButton
                accept="image/jpeg,image/png,image/webp"
                resetRef={resetRef}
                onChange={uploadFile}
              >
                {(props) => (
                  <Button {...props} variant="outline" loading={save.isPending}>
                    {dataUrl ? t('console.review.logo.replace') : t('console.review.logo.add')}
                  </Button>
                )}
              </FileButton>
              {dataUrl && (
                <Button
                  variant="subtle"
                  disabled={save.isPending}
                  onClick={() => save.mutate(null)}
                >
                  {t('console.review.logo.remove')}
                </Button>
              )}
            </Group>
            {save.isError && (
              <Input.Error role="alert">{getErrorMessage(t, save.error, overrides)}</Input.Error>
            )}
          </Stack>
        )}
      </QueryContent>
    </SectionCard>
  );
}
