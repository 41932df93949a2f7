import { readdirSync } from 'node:fs';
import { defineConfig } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import typescript from 'typescript-eslint';

// A module imports only from modules on an earlier line, so modules form no cycle.
const MODULE_LAYERS = [
  ['configuration', 'logging', 'mail', 'storage', 'time'],
  ['database', 'http', 'security'],
  ['jobs', 'rate-limits', 'realtime', 'receipts', 'reviews', 'sms', 'text'],
  ['avatar-art', 'catalog', 'images', 'legal'],
  ['accounts', 'members'],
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
    'identifier-change',
  ],
  ['moderation', 'account-deletion', 'data-export'],
  ['commands', 'public-pages', 'retention', 'operations'],
];

const unlistedModule = readdirSync(new URL('src', import.meta.url), {
  withFileTypes: true,
}).find(
  entry => entry.isDirectory() && !MODULE_LAYERS.flat().includes(entry.name),
);
if (unlistedModule) {
  throw new Error(`Add "${unlistedModule.name}" to MODULE_LAYERS.`);
}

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
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts'] },
    },
    rules: {
      eqeqeq: 'error',
      curly: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  restrictImports('src', [DEV_IMPORTS]),
  MODULE_LAYERS.flatMap(restrictLayer),
);
