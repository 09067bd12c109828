import { useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';

const LocaleContext = createContext<string | null>(null);

/** Calls `useLocales` once for the app, since each call queries the device and adds a listener. */
export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  return <LocaleContext value={useLocales()[0].languageTag}>{children}</LocaleContext>;
}

export function useLanguageTag(): string {
  const languageTag = useContext(LocaleContext);
  if (!languageTag) throw new Error('useLanguageTag requires a LocaleProvider.');
  return languageTag;
}
