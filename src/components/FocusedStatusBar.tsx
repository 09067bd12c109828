import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Screens stay mounted under the stack, so only the focused one sets the status bar. */
export function FocusedStatusBar({ style }: { style: StatusBarStyle }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
