import { getAreaLabel } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { Keyboard, View } from 'react-native';
import { Chip, ChipRow, Screen, useDraftLauncher } from '../../components';
import { useI18n, useIsKeyboardVisible, useSetup, useUserStores } from '../../hooks';
import type { RouteParams, ScreenProps } from '../../navigation/routes';
import type { InspectionTarget } from '../../store/draftsState';
import { PinnedBarTheme } from '../../theme';
import { AreaPicker } from './AreaPicker';
import { useStyles } from './newInspectionStyles';
import { PICKER_KINDS } from './pickerRows';
import { SitePicker } from './SitePicker';
import { TemplatePicker } from './TemplatePicker';

export function NewInspectionScreen({ navigation, route }: ScreenProps<'NewInspection'>) {
  const { t } = useI18n();
  const { siteId, areaId, previousTemplateId } = route.params ?? {};
  const styles = useStyles();
  const { inspections } = useUserStores();
  const { launchDraft, staleDraftDialog } = useDraftLauncher(previousTemplateId);
  const isKeyboardVisible = useIsKeyboardVisible();
  const siteName = useSetup((state) => siteId && state.siteById.get(siteId)?.name);
  const area = useSetup((state) => areaId && state.areaById.get(areaId));
  const pickedNames = compact([siteName, area && getAreaLabel(area)]);

  function startDraft(target: InspectionTarget) {
    Keyboard.dismiss();
    launchDraft((state) => state.startDraft(target));
  }

  function openNextStep(params: RouteParams['NewInspection']) {
    Keyboard.dismiss();
    if (navigation.isFocused()) navigation.push('NewInspection', params);
  }

  function pickLocation(location: Omit<InspectionTarget, 'templateId'>) {
    const templateId =
      previousTemplateId &&
      inspections.getState().getNextTemplateId(location.areaId, previousTemplateId);
    if (templateId) startDraft({ ...location, templateId });
    else openNextStep(location);
  }

  function renderPicker() {
    if (!siteId) return <SitePicker onPick={(id) => openNextStep({ siteId: id })} />;
    if (!areaId) {
      return (
        <AreaPicker
          siteId={siteId}
          roundTemplateId={previousTemplateId}
          onPick={(id) => pickLocation({ siteId, areaId: id })}
        />
      );
    }
    return (
      <TemplatePicker
        areaId={areaId}
        onPick={(templateId) => startDraft({ siteId, areaId, templateId })}
      />
    );
  }

  const pickerKind = PICKER_KINDS[pickedNames.length] ?? 'template';
  const header = previousTemplateId
    ? { title: t('phone.newInspection.nextAreaTitle'), subtitle: siteName }
    : {
        title: t('phone.newInspection.title'),
        subtitle: t(`phone.newInspection.pickers.${pickerKind}.step`),
      };
  return (
    <Screen {...header} isScrollable={false}>
      {siteId && !previousTemplateId && !isKeyboardVisible && (
        <PinnedBarTheme>
          <View style={styles.pickedNames}>
            <ChipRow>
              {pickedNames.map((name, index) => (
                <Chip key={index} tone="success" icon="check" label={name} numberOfLines={1} />
              ))}
            </ChipRow>
          </View>
        </PinnedBarTheme>
      )}
      {renderPicker()}
      {staleDraftDialog}
    </Screen>
  );
}
