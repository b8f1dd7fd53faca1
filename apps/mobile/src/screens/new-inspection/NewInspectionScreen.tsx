import { getAreaLabel } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { Keyboard, View } from 'react-native';
import { Chip, ChipRow, Screen, useDraftLauncher } from '../../components';
import { NEW_INSPECTION_STRINGS, PICKER_STRINGS } from '../../constants/strings/newInspection';
import { useIsKeyboardVisible, useSetup, useUserStores } from '../../hooks';
import type { RouteParams, ScreenProps } from '../../navigation/routes';
import type { InspectionTarget } from '../../store/draftsState';
import { PinnedBarTheme } from '../../theme';
import { AreaPicker } from './AreaPicker';
import { useStyles } from './newInspectionStyles';
import { SitePicker } from './SitePicker';
import { TemplatePicker } from './TemplatePicker';

export function NewInspectionScreen({ navigation, route }: ScreenProps<'NewInspection'>) {
  const { siteId, areaId, previousTemplateId } = route.params ?? {};
  const styles = useStyles();
  const { inspections } = useUserStores();
  const { launchDraft, staleDraftDialog } = useDraftLauncher();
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
          isOnRound={previousTemplateId !== undefined}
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

  const header = previousTemplateId
    ? { title: NEW_INSPECTION_STRINGS.nextAreaTitle, subtitle: siteName }
    : {
        title: NEW_INSPECTION_STRINGS.title,
        subtitle: Object.values(PICKER_STRINGS)[pickedNames.length]?.step,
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
