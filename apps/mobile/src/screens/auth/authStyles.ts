import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  brand: { paddingTop: 56, paddingBottom: 24 },
  heading: { marginTop: 12 },
  form: { gap: 12 },
  buttons: { gap: 8, marginTop: 8 },
  footer: { marginTop: 'auto', paddingVertical: 8, textAlign: 'center' },
});
