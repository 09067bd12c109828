import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/theme/tokens';

import { Banner } from './Banner';
import { toastState } from './toastState';

/** A sheet covers the app's toasts, so the topmost sheet shows an error toast itself. */
export function SheetError(): ReactElement | null {
  const sheetId = useId();
  const error = useStore(toastState, (state) =>
    state.sheetIds.at(-1) === sheetId ? state.error : null,
  );

  useEffect(() => {
    toastState.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => {
      toastState.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
    };
  }, [sheetId]);

  if (!error) return null;
  return (
    <View style={styles.container}>
      <Banner icon="error" tone="overdue" {...error} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: 20, paddingTop: spacing.sm } });
