const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const NOT_SHIPPED = { regex: '(^|/)(dev|test|bench|scripts)/', message: 'The app must not import development code.' };
const UI_LIBRARIES = { regex: '^(react|expo|@expo|@react-native)', message: 'This layer must not depend on React or Expo.' };
const DEVICE_LIBRARIES = {
    regex: '^(expo-(sqlite|audio|media-library|haptics|speech|print|sharing|file-system|document-picker|keep-awake)|react-native-view-shot)',
    message: 'Reach the device through an interface in src/services.',
};
const DEVICE_ADAPTERS = { regex: '/expo[A-Z]\\w*$', message: 'Only an entry point chooses an adapter.' };

function forbidLayers(...layers) {
    return { regex: `^(\\.\\./)+(src/)?(${layers.join('|')})(/|$)`, message: 'See the layer order in docs/architecture.md.' };
}

function restrictImports(files, ...patterns) {
    return { files, rules: { 'no-restricted-imports': ['error', { patterns: [NOT_SHIPPED, ...patterns] }] } };
}

const MISSING_IN_HERMES = [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat'].map((property) => ({ object: 'Intl', property })),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

const ITERATOR_HELPER = {
    selector:
        'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
        '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

const RAW_TEXT = {
    selector: ':matches(JSXElement[openingElement.name.name!="AppText"], JSXFragment) > JSXText[value=/^ +$|\\S/]',
    message: 'A phone renders text, even a single space, only inside AppText.',
};

module.exports = defineConfig([
    { ignores: ['dist', '**/.expo', 'ios', 'android', '**/expo-env.d.ts'] },
    expoConfig,
    {
        rules: {
            'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' }],
            'no-nested-ternary': 'error',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/consistent-type-imports': 'error',
        },
    },
    {
        files: ['index.ts', 'app/**', 'src/**'],
        rules: {
            'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
            'no-restricted-syntax': ['error', ITERATOR_HELPER, RAW_TEXT],
            'no-restricted-globals': ['error', 'crypto', 'Iterator', 'window', 'document', 'navigator', 'localStorage', 'Buffer'],
        },
    },
    restrictImports(['index.ts', 'src/**']),
    restrictImports(['app/**'], DEVICE_LIBRARIES, forbidLayers('domain', 'db', 'services', 'state', 'hooks')),
    restrictImports(['src/domain/**'], UI_LIBRARIES, forbidLayers('db', 'services', 'state', 'hooks', 'components', 'styles')),
    restrictImports(['src/db/**'], forbidLayers('services', 'state', 'hooks', 'components', 'styles')),
    restrictImports(['src/services/**'], forbidLayers('state', 'hooks', 'components')),
    restrictImports(['src/state/**'], DEVICE_LIBRARIES, DEVICE_ADAPTERS, forbidLayers('components', 'styles')),
    restrictImports(['src/hooks/**'], DEVICE_LIBRARIES, DEVICE_ADAPTERS, forbidLayers('db', 'components')),
    restrictImports(['src/components/**'], DEVICE_LIBRARIES, DEVICE_ADAPTERS, forbidLayers('db')),
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
    { files: ['test/**'], ignores: ['test/browser/**'], languageOptions: { globals: globals.jest } },
]);
