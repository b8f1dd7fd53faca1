import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" aria-level={2} variant="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 10 } });
