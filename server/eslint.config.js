import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

// A module imports only from modules on an earlier line.
const MODULE_LAYERS = [
  ['database', 'storage', 'realtime'],
  ['jobs', 'rate-limits', 'catalog', 'avatar-art'],
  ['accounts', 'members', 'legal'],
  ['auth', 'notifications', 'wallet', 'inventory'],
  ['avatars', 'profiles', 'photos', 'verification', 'relationships'],
  ['blocks', 'chat', 'community', 'search', 'shop', 'registration'],
  [
    'reports',
    'support',
    'warnings',
    'favorites',
    'friend-requests',
    'member-profiles',
  ],
  ['moderation', 'account-deletion', 'data-export'],
  ['public-pages', 'retention', 'operations'],
];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production code must not import from dev/, test/ or bench/.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.ts`],
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayer(moduleNames, layerIndex) {
  return moduleNames.map(moduleName => {
    const forbiddenNames = MODULE_LAYERS.slice(layerIndex)
      .flat()
      .filter(name => name !== moduleName);
    return restrictImports(`src/${moduleName}`, [
      DEV_IMPORTS,
      {
        regex: `^(\\.\\./)+(${forbiddenNames.join('|')})/`,
        message: `${moduleName} may import only from an earlier line of MODULE_LAYERS.`,
      },
    ]);
  });
}

export default defineConfig(
  { ignores: ['build', 'dist', '.data'] },
  typescript.configs.recommended,
  {
    files: ['**/*.ts'],
    ignores: ['**/*.test.ts', 'test/**'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  { rules: { eqeqeq: 'error', curly: 'error' } },
  restrictImports('src', [DEV_IMPORTS]),
  MODULE_LAYERS.flatMap(restrictLayer),
);
