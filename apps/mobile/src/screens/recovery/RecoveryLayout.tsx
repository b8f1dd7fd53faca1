import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components';
import { Illustration } from '../../components/common/Illustration';
import { useStyles } from './recoveryStyles';

interface RecoveryLayoutProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** A full-screen message that needs neither the navigator nor a store. */
export function RecoveryLayout({ title, message, children }: RecoveryLayoutProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.explanation}>
          <Illustration name="warning" />
          <AppText role="heading" aria-level={1} variant="title" style={styles.text}>
            {title}
          </AppText>
          <AppText color="mutedText" style={styles.text}>
            {message}
          </AppText>
        </View>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}
