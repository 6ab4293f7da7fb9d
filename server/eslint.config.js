const js = require('@eslint/js');
const globals = require('globals');

module.exports = [
  js.configs.recommended,
  {
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // no-restricted-imports does not inspect require() calls.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.name="require"] > Literal[value=/^(\\.\\.\\u002F)+(app|dev)\\u002F/]',
          message: 'The server must not import from app/ or dev/.',
        },
      ],
    },
  },
];
