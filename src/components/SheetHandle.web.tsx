import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A browser closes a sheet by its button, its backdrop or Escape, so this only adds space. */
export function SheetHandle(_props: { onClose(): void }): ReactElement {
  return <View style={styles.space} />;
}

const styles = StyleSheet.create({ space: { height: 20 } });
