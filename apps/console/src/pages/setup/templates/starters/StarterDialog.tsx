import { Group, Radio, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { QueryContent } from '../../../../components/QueryContent';
import { FormDialog } from '../../../../forms/FormDialog';
import { useI18n } from '../../../../hooks/useI18n';
import type { StarterTemplate } from './starterTemplates';

interface StarterDialogProps {
  onChoose: (starter: StarterTemplate) => void;
  onClose: () => void;
}

/** The starters are downloaded when this opens, in the reader's language only. */
export function StarterDialog({ onChoose, onClose }: StarterDialogProps) {
  const i18n = useI18n();
  const { t, language, locale } = i18n;
  const [chosenIndex, setChosenIndex] = useState(0);
  const query = useQuery({
    queryKey: ['starterTemplates', language, locale],
    queryFn: async () => (await import('./starterTemplates')).loadStarterTemplates(i18n),
    staleTime: 'static',
  });
  const chosenStarter = query.data?.[chosenIndex];

  return (
    <FormDialog
      title={t('console.templates.starters.title')}
      submitLabel={t('console.templates.starters.submit')}
      onSubmit={() => chosenStarter && onChoose(chosenStarter)}
      onClose={onClose}
    >
      {/* A browser caches a failed import, so only a reload tries it again. */}
      <QueryContent query={{ ...query, refetch: () => window.location.reload() }}>
        {(starters) => (
          <Radio.Group
            label={t('console.templates.starters.label')}
            description={t('console.templates.starters.hint')}
            value={String(chosenIndex)}
            onChange={(value) => setChosenIndex(Number(value))}
          >
            <Stack gap={8} mt="xs">
              {starters.map(({ name, description, items }, index) => (
                <Radio.Card key={name} value={String(index)} px="sm" py={8}>
                  <Group wrap="nowrap" gap="sm">
                    <Radio.Indicator />
                    <div>
                      <Text fw={600}>
                        {name}{' '}
                        <Text span size="sm" c="dimmed" fw={400}>
                          {`· ${t('console.templates.starters.itemCount', { count: items.length })}`}
                        </Text>
                      </Text>
                      <Text size="sm" c="dimmed">
                        {description}
                      </Text>
                    </div>
                  </Group>
                </Radio.Card>
              ))}
            </Stack>
          </Radio.Group>
        )}
      </QueryContent>
    </FormDialog>
  );
}
