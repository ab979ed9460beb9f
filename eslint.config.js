const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

const LUCIDE_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel bundles every icon.',
};
const REACT_PACKAGES = {
  regex: '^(react|nativewind|expo-router|zustand|@tanstack/react-form)$',
  message: 'lib/ is free of React.',
};
const NATIVE_PACKAGES = {
  regex: '^@?(react-native|expo)',
  message: 'Only the adapters in lib/device/ use native modules.',
};
const DEVICE_ADAPTERS = {
  regex: '^@/lib/device/',
  allowTypeImports: true,
  message: 'Only an entry point imports an adapter. Take it from Services.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: [LUCIDE_BARREL], patterns }],
  };
}

module.exports = defineConfig([
  globalIgnores(['server', 'output', 'dist', 'android', 'ios', '**/.expo', 'lib/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported package to repeat checks that TypeScript makes.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Imports run one way: app → components → context → lib.
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['index.tsx', 'app'], from: DEVELOPMENT_DIRECTORIES },
            { target: 'components', from: ['app', ...DEVELOPMENT_DIRECTORIES] },
            { target: 'context', from: ['app', 'components', ...DEVELOPMENT_DIRECTORIES] },
            { target: 'lib', from: ['app', 'components', 'context', ...DEVELOPMENT_DIRECTORIES] },
          ],
        },
      ],
    },
  },
  { files: ['{app,components,context}/**/*.{ts,tsx}'], rules: restrictImports(DEVICE_ADAPTERS) },
  {
    files: ['lib/**/*.{ts,tsx}'],
    rules: restrictImports(REACT_PACKAGES, NATIVE_PACKAGES, DEVICE_ADAPTERS),
  },
  { files: ['lib/device/*.ts'], rules: restrictImports(REACT_PACKAGES) },
]);
