import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names the browser tab, from which a saved PDF takes its file name. */
export function useDocumentTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
