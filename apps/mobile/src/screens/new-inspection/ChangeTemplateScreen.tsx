import { getAreaLabel } from '@tallywalk/core';
import { Screen, useDraftLauncher } from '../../components';
import { useI18n, useSetup } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { TemplatePicker } from './TemplatePicker';

export function ChangeTemplateScreen({ route }: ScreenProps<'ChangeTemplate'>) {
  const { t } = useI18n();
  const { draftId, areaId } = route.params;
  const { launchDraft, staleDraftDialog } = useDraftLauncher();
  const area = useSetup((state) => state.areaById.get(areaId));
  return (
    <Screen
      title={t('phone.newInspection.changeTemplateTitle')}
      subtitle={area && getAreaLabel(area)}
      isScrollable={false}
    >
      <TemplatePicker
        areaId={areaId}
        onPick={(templateId) => launchDraft((state) => state.changeTemplate(draftId, templateId))}
      />
      {staleDraftDialog}
    </Screen>
  );
}
