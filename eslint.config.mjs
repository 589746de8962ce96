import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

// Top to bottom: a layer imports only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['db', 'api'],
  ['types', 'i18n', 'constants'],
  ['domain'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run downward only; see docs/architecture.md.',
  })),
  {
    target: [...toPaths(LAYERS.flat()), './App.tsx'],
    from: './src/device',
    message: 'Only entry points import device adapters.',
  },
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: './dev',
    message: 'The product never imports dev/.',
  },
];

const restrictedSyntax = [
  {
    selector: "CallExpression[callee.property.name='transaction'] > :function[async=true]",
    message: 'The synchronous SQLite drivers do not roll back an async callback.',
  },
  {
    selector: "CallExpression[callee.name='applyPlanInput'] > :function[async=true]",
    message: 'The synchronous SQLite drivers do not roll back an async callback.',
  },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/^(PluralRules|RelativeTimeFormat|ListFormat)$/]",
    message: 'Hermes does not implement this part of Intl.',
  },
];

const TEXT_PROP =
  '/^(aria-(label|valuetext)|accessibilityHint|placeholder|eyebrow|suffix|error|(sub)?title|caption|description|detail|footer|(foot)?note|hint|message|reassurance|summary|text|label|.+Label)$/';

// eslint-plugin-i18next skips JSX inside callbacks and props, where most of this app's text is.
const TEXT_PARENTS = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${TEXT_PROP}]`,
  `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer`,
  `Property[key.name=${TEXT_PROP}]`,
];
const WORD = '/[A-Za-z]{2}/';
const LITERAL_TEXT = `:matches(Literal[raw=/^['"]/][value=${WORD}], TemplateLiteral[quasis.0.value.raw=${WORD}], TemplateLiteral[quasis.1.value.raw=${WORD}]):not(.key)`;

const literalTextSyntax = [
  `JSXText[value=${WORD}]`,
  ...TEXT_PARENTS.flatMap((parent) => [
    `${parent} > ${LITERAL_TEXT}`,
    `${parent} > :matches(ConditionalExpression, LogicalExpression) > ${LITERAL_TEXT}`,
  ]),
].map((selector) => ({ selector, message: 'Literal text: add a key to src/i18n and use t().' }));

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '{,dev/device/}{android,ios}/',
    'src/api/schema.d.ts',
    'src/db/migrations/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The compiler checks imported names, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', 'lucide-react-native'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by path: the index module adds the whole library to the bundle.',
        })),
      ],
    },
  },
  {
    files: ['src/{navigation,screens,components,hooks}/**/*.{ts,tsx}', 'App.tsx'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax, ...literalTextSyntax] },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', 'drizzle-orm*', '@react-*', '@tanstack/*'] },
      ],
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain has no clock: take the date as a parameter.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
]);
