import { RADII } from '@tallywalk/core';
import { createThemedStyles, MIN_TARGET_SIZE } from '../../../theme';

/** Option targets touch each other. Only their visible faces are inset. */
const OPTION_INSET = 2;
const FACE_HEIGHT = MIN_TARGET_SIZE + 2;

export const getNotApplicableWidth = (fontScale: number) => 20 + 34 * fontScale;

export const useStyles = createThemedStyles(({ colors, fontScale, typography }) => {
  const outline = {
    borderWidth: 1,
    borderRadius: RADII.chip,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  };
  return {
    options: { flexDirection: 'row', flexWrap: 'wrap', margin: -OPTION_INSET },
    target: { flexBasis: MIN_TARGET_SIZE, padding: OPTION_INSET },
    captionTarget: { flexBasis: Math.max(MIN_TARGET_SIZE, 34 * fontScale) },
    sharedWidth: { flexGrow: 1 },
    fixedWidth: { flexBasis: getNotApplicableWidth(fontScale) },
    fullWidth: { flexBasis: '100%' },
    halfWidth: { flexBasis: '50%' },
    thirdWidth: { flexBasis: '33.33%' },
    face: {
      ...outline,
      flexGrow: 1,
      minHeight: FACE_HEIGHT,
      textAlign: 'center',
      // Only Android centres a text vertically. Elsewhere the line and its padding fill the height.
      verticalAlign: 'middle',
      lineHeight: typography.heading.lineHeight,
      paddingVertical: (MIN_TARGET_SIZE - typography.heading.lineHeight) / 2,
    },
    wordFace: { paddingHorizontal: 4 },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    failing: { borderColor: colors.error, backgroundColor: colors.error },
    fieldRow: { alignItems: 'flex-start' },
    fieldCell: { flexGrow: 1, flexBasis: '50%', flexDirection: 'row', padding: OPTION_INSET },
    field: {
      ...outline,
      flex: 1,
      height: Math.max(FACE_HEIGHT, typography.input.lineHeight + 12),
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingRight: 8,
    },
    focusedField: { borderColor: colors.primary },
    invalidField: { borderColor: colors.error },
    signButton: { alignSelf: 'stretch', borderRightWidth: 1, borderColor: colors.border },
    readingInput: { alignSelf: 'stretch', minWidth: MIN_TARGET_SIZE * fontScale },
    unit: { flexShrink: 1, maxWidth: '30%' },
    textInput: { minHeight: FACE_HEIGHT, borderColor: colors.controlBorder },
    signatureButton: { paddingLeft: 12 },
    signaturePreview: { width: 100 },
    signerName: { flex: 1 },
    signaturePad: outline,
    signatureBaseline: {
      position: 'absolute',
      left: 16,
      right: 16,
      bottom: '22%',
      height: 1,
      backgroundColor: colors.border,
    },
    signatureFooter: { flexDirection: 'row', alignItems: 'center' },
  };
});
