import antfu from '@antfu/eslint-config';
import reactHooks from 'eslint-plugin-react-hooks';

const folders = names => `(^|/)(${names.join('|')})(/|$)`;
const own = names => `^[.@].*${folders(names)}`;

const NO_TOOLING = { regex: own(['dev', 'test']), message: 'The source never imports dev/ or test/.' };
const NO_APP = { regex: folders(['mobile']), message: 'The server never imports the app.' };
const IN_APP = [
  { regex: '^(@pora|[./]+)/server(/|$)', message: 'The app never imports the server.' },
  { regex: '^zod|model/schemas$', allowTypeImports: true, message: 'zod is too large for the app\'s bundle.' },
  { regex: '^\\.\\./', message: 'Use @/, so that the import directions can be checked.' },
];

function layer(files, patterns) {
  return { files, rules: { 'ts/no-restricted-imports': ['error', { patterns: [NO_TOOLING, ...patterns] }] } };
}

function serverLayer(names, above) {
  const upward = { regex: `^(\\.\\./)+(${above.join('|')})(/|$)`, message: 'routes, bot, jobs → services → db, clients' };
  return layer(names.map(name => `server/src/${name}/**/*.ts`), [NO_APP, upward]);
}

function appLayer(name, above) {
  const upward = { regex: `^@/(${above.join('|')})(/|$)`, message: 'app → features → store → lib, and features → components/ui' };
  return layer([`mobile/src/${name}/**/*.{ts,tsx}`], [...IN_APP, upward]);
}

export default antfu(
  {
    typescript: true,
    markdown: false,
    e18e: false,
    stylistic: { indent: 2, quotes: 'single', semi: true },
    ignores: ['server/migrations', 'mobile/uniwind-types.d.ts'],
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    rules: {
      'max-params': ['error', 3],
      'unicorn/filename-case': ['error', { case: 'kebabCase' }],
      'ts/consistent-type-definitions': ['error', 'type'],
      'style/multiline-ternary': ['error', 'always-multiline', { ignoreJSX: true }],
    },
  },
  {
    files: ['{core,mobile,server}/src/**/*.{ts,tsx}', 'dev/**/*.ts'],
    rules: {
      'max-lines-per-function': ['error', 110],
      'ts/explicit-function-return-type': ['error', { allowExpressions: true }],
      'ts/no-explicit-any': 'error',
      'ts/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['dev/**', '**/test/**', 'server/src/index.ts'],
    rules: { 'no-console': 'off', 'antfu/no-top-level-await': 'off' },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'node/prefer-global/process': 'off',
    },
  },
  layer(['core/src/**/*.ts'], [{
    regex: `^(?!\\.|date-fns/|@date-fns/tz|uuid$|zod$)|${folders(['mobile', 'server'])}`,
    message: 'core is pure: no React, Node, I/O or other workspace.',
  }]),
  layer(['server/src/**/*.ts'], [NO_APP]),
  serverLayer(['routes', 'bot', 'jobs'], ['db', 'app']),
  serverLayer(['services'], ['routes', 'bot', 'jobs', 'app']),
  serverLayer(['db', 'clients', 'config', 'lib'], ['routes', 'bot', 'jobs', 'app', 'services']),
  layer(['mobile/src/**/*.{ts,tsx}'], IN_APP),
  appLayer('features', ['app']),
  appLayer('store', ['app', 'features', 'components']),
  appLayer('components', ['app', 'features', 'store']),
  appLayer('lib', ['app', 'features', 'store', 'components']),
);
