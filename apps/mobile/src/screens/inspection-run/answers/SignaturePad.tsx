import { encodeSignature, SIGNATURE_SIZE, type SignaturePoint } from '@tallywalk/core';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText, Button, SignatureDrawing } from '../../../components';
import { useI18n } from '../../../hooks';
import { PinnedBarTheme } from '../../../theme';
import { useStyles } from './answerStyles';

interface SignaturePadProps {
  /** Shown until the first stroke, which starts a new drawing. */
  initialPath: string | null;
  /** Called between strokes, so that nothing around the pad moves during one. */
  onChange: (path: string | null) => void;
}

export function SignaturePad({ initialPath, onChange }: SignaturePadProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const [padWidth, setPadWidth] = useState<number>(SIGNATURE_SIZE.width);
  const [strokes, setStrokes] = useState<SignaturePoint[][]>();
  const [isDrawing, setIsDrawing] = useState(false);
  const path = strokes ? encodeSignature(strokes) : initialPath;

  useEffect(() => {
    if (!isDrawing) onChange(path);
  }, [isDrawing, onChange, path]);

  const gesture = useMemo(() => {
    const scale = SIGNATURE_SIZE.width / padWidth;
    const scalePoint = ({ x, y }: SignaturePoint) => ({ x: x * scale, y: y * scale });
    // With no minimum distance, the pan starts before the dialog can scroll.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) => {
        const point = scalePoint(event);
        setIsDrawing(true);
        setStrokes((previous = []) => [...previous, [point]]);
      })
      .onUpdate((event) => {
        const point = scalePoint(event);
        setStrokes((previous = []) => [
          ...previous.slice(0, -1),
          [...(previous.at(-1) ?? []), point],
        ]);
      })
      .onFinalize(() => setIsDrawing(false));
  }, [padWidth]);

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('phone.items.signature.pad')}
          collapsable={false}
          onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
          style={styles.signaturePad}
        >
          <View style={styles.signatureBaseline} />
          <SignatureDrawing path={path} />
        </View>
      </GestureDetector>
      <View style={styles.signatureFooter}>
        <PinnedBarTheme>
          <AppText variant="caption" style={styles.signerName}>
            {t('phone.items.signature.hint')}
          </AppText>
          <Button
            variant="text"
            label={t('phone.items.signature.clear')}
            onPress={() => setStrokes([])}
          />
        </PinnedBarTheme>
      </View>
    </View>
  );
}
