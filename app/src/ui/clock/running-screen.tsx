import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { OnSlab } from '../controls/theme';
import { SPACE } from '../controls/tokens';
import { Screen } from '../navigation/screen';

interface RunningScreenProps {
  title: string;
  keys: ReactNode;
  children: ReactNode;
}

/** The whole screen as a slab, for a clock that is read from the ground. */
export function RunningScreen({ title, keys, children }: RunningScreenProps): ReactElement {
  return (
    <OnSlab>
      <Screen list wide title={title} footer={keys}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Screen>
    </OnSlab>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.sm } });
