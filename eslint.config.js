import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/test/**', '**/*.test.{ts,tsx}', 'vitest.config.ts'];
const colour = String.raw`/#[0-9a-f]{3,8}\b|\b(rgb|hsl)a?\(|^(white|black|gr[ae]y|red|green|blue|orange|yellow)$/i`;

/**
 * Lets each folder or file of `root` import only the layers listed after its own.
 * The members of a nested list share a layer, and may not import each other.
 */
function layered(root, layers) {
  const zones = layers.flatMap((layer, index) =>
    [layer].flat().map((name) => ({
      target: `${root}/${name}`,
      from: root,
      except: [name, ...layers.slice(index + 1).flat()],
      message: `${name} imports only the layers listed after it in eslint.config.js.`,
    })),
  );
  return {
    files: [`${root}/**/*.{ts,tsx}`],
    ignores: tests,
    rules: { 'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
  };
}

export default defineConfig(
  globalIgnores(['**/{dist,.data,.expo,.output,.wxt,test-results}/', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '(^|/)(dev|test)(/|$)', message: 'Shipped source never imports dev/ or test/.' }] },
      ],
    },
  },
  layered('apps/mobile/src', [
    ['lifecycle.ts', 'navigation'],
    'screens',
    'components',
    'hooks',
    ['account', 'playback'],
    ['downloads', 'queue', 'sound'],
    ['playlist', 'voices', 'billing', 'ads'],
    ['api', 'stores'],
    ['services', 'theme'],
    ['utils', 'types'],
  ]),
  layered('apps/server/src', [
    'preparation',
    'articles',
    'audio',
    'accounts',
    'voices',
    'billing',
    ['http', 'extraction', 'speech'],
    'narration',
    'platform',
  ]),
  { files: ['apps/mobile/**/*.{ts,tsx}', 'dev/app/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/{App.tsx,src/**/*.{ts,tsx}}', 'dev/app/**'],
    ignores: ['apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${colour}], TemplateElement[value.raw=${colour}]`,
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  // Metro, Babel and Jest load these as CommonJS.
  { files: ['apps/mobile/**/*.js', 'apps/mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
