const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];

/** Forbids imports of the given `src/` directories in the files of `directory`. */
function restrictImports(directory, forbiddenDirectories, forbiddenPackages = []) {
  const group = [
    ...forbiddenDirectories.flatMap((name) => [`@/${name}/*`, `../**/${name}/*`]),
    ...forbiddenPackages,
  ];
  const patterns = [
    {
      group: ['**/dev/**', '**/test/**', '@test/*'],
      message: 'Production code must not import dev tooling.',
    },
    ...(group.length > 0
      ? [{ group, message: 'Imports point one way: screens, hooks, store and services, domain.' }]
      : []),
  ];
  const paths = [
    { name: '@expo/vector-icons', message: 'The barrel import ships 19 fonts. Use Icon.' },
    { name: 'date-fns', message: 'Import one function, such as date-fns/addDays.' },
  ];
  return {
    files: [directory],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

const VIEW_DIRECTORIES = ['screens', 'components', 'navigation'];

module.exports = defineConfig([
  { ignores: ['dist/', 'build/', '**/.expo/', 'server/', 'src/types/api.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  restrictImports('{index.ts,App.tsx,src/**}', []),
  restrictImports('src/screens/**', ['store', 'services']),
  restrictImports('src/components/**', ['screens', 'store', 'services']),
  restrictImports('src/hooks/**', VIEW_DIRECTORIES),
  restrictImports('src/{store,services}/**', [...VIEW_DIRECTORIES, 'hooks', 'context']),
  restrictImports(
    'src/domain/**',
    [...VIEW_DIRECTORIES, 'hooks', 'context', 'store', 'services'],
    ['react', 'react-native*', 'expo', 'expo-*', 'axios'],
  ),
]);
