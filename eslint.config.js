const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A feature may import only the features before it, which rules out cycles. */
const FEATURE_ORDER = [
  'auth',
  'integrations',
  'incidents',
  'views',
  'explore',
  'listeners',
  'alerts',
  'chat',
  'members',
  'watch',
  'handover',
  'triage',
  'dashboard',
  'profile',
];

const featureZones = FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
  target: `src/features/${feature}`,
  from: FEATURE_ORDER.slice(index + 1).map((laterFeature) => `src/features/${laterFeature}`),
}));

const layerZones = [
  { target: ['src', 'App.tsx', 'index.ts'], from: ['dev', 'test'] },
  { target: ['src/api', 'src/components', 'src/services', 'src/theme', 'src/utils'], from: 'src/features' },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist-web', 'ios', 'android', 'server', 'watch', '**/.expo', 'src/api/schema.gen.ts']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wav)$'] }],
      // TypeScript checks these, faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: ['**/*.test.ts', '**/*.test.tsx'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
    },
  },
  {
    // Jest's asymmetric matchers and mocks are typed as any.
    files: ['**/*.test.ts', '**/*.test.tsx', 'test/setup*.ts'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
]);
