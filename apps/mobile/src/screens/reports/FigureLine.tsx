import { View } from 'react-native';
import { AppText } from '../../components';
import { useStyles } from './reportsStyles';

export function FigureLine({ name, detail, figure }: Record<'name' | 'detail' | 'figure', string>) {
  const styles = useStyles();
  return (
    <View accessible style={styles.scoreLine}>
      <View style={styles.scoreName}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption">{detail}</AppText>
      </View>
      <AppText variant="heading">{figure}</AppText>
    </View>
  );
}
