import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The dialog around the SheetPanel of a sheet route. The navigator already presents it modally. */
export function SheetRoute({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
