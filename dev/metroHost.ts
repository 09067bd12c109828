import { type TurboModule, TurboModuleRegistry } from 'react-native';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/**
 * The computer that serves the bundle, which also runs the dev server. A debug build has no
 * `hostUri` in its Expo config, but it knows the URL of its bundle, as Expo Go does.
 */
export function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return new URL(sourceCode.getConstants().scriptURL).hostname;
}
