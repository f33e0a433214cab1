import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'packages/mobile/{test,e2e}/**'];

export default defineConfig(
  globalIgnores([
    '**/*.gen.ts',
    '**/{build,dist,android,ios,test-results,playwright-report}/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  reactHooks.configs.flat.recommended,
  { languageOptions: { parserOptions: { projectService: true } } },
  {
    files: ['**/*.{js,mjs}', '**/*.config.{ts,mts}', ...testFiles],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/mobile/src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import each icon from lucide-react-native/icons/; Metro does no tree shaking.',
            },
          ],
          patterns: [
            {
              regex: '^(\\.\\./)+(dev|test|e2e)/',
              message:
                'Production code receives fakes through PlatformServices.',
            },
          ],
        },
      ],
    },
  },
  prettier
);
