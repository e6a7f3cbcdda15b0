const MISSING = 'Hermes, the JavaScript engine on the phone, lacks it.';
const IMPURE = 'core and content are pure: take time and randomness as arguments.';

const missingProperties = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
  { property: 'throwIfAborted' },
].map((property) => ({ ...property, message: MISSING }));

const missingSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: MISSING },
  {
    selector: "MemberExpression[object.name='Date'][property.name='parse']",
    message: 'Hermes parses only ISO dates. Use dayjs.',
  },
  {
    selector: "NewExpression[callee.name='Date'] > :matches(TemplateLiteral, Literal[raw=/^'/])",
    message: 'Hermes parses only ISO dates. Use dayjs.',
  },
];

const impureSyntax = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "MemberExpression[object.name='Math'][property.name='random']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map((selector) => ({ selector, message: IMPURE }));

const previewSyntax = [
  "Identifier[name='__DEV__']",
  "BinaryExpression > Literal[value='web']",
  "Property[key.name='web']",
].map((selector) => ({ selector, message: 'The dev entry point hands stand-ins in.' }));

/** Node and Chromium run code that the phone cannot, so only the linter notices. */
export const hermesRules = [
  {
    files: ['{core,content,phone}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'WebAssembly', 'document', 'window', 'localStorage'].map(
          (name) => ({ name, message: MISSING }),
        ),
      ],
      'no-restricted-properties': ['error', ...missingProperties],
    },
  },
  {
    files: ['{core,content}/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-syntax': ['error', ...missingSyntax, ...impureSyntax] },
  },
  {
    files: ['phone/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-syntax': ['error', ...missingSyntax, ...previewSyntax] },
  },
];
