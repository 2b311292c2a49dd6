const message = "Hermes, the phone's JavaScript engine, doesn't have this.";

/** A call that gives an iterator, such as `map.values()`. `Object.values()` gives an array. */
const ITERATOR =
  'CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([callee.object.name="Object"])';
const ITERATOR_HELPER =
  /^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/.toString();

/**
 * The lint rules against built-ins that Node and browsers have, so that no test would miss them.
 *
 * @type {import('eslint').Linter.Config}
 */
export const hermesBuiltIns = {
  files: ['{frontend,protocol}/**/*.{ts,tsx}'],
  rules: {
    'no-restricted-globals': ['error', { name: 'Iterator', message }],
    'no-restricted-properties': [
      'error',
      { object: 'Intl', property: 'Segmenter', message },
      { object: 'Array', property: 'fromAsync', message },
      { object: 'Symbol', property: 'species', message },
      { property: 'groupBy', message },
      { property: 'toSorted', message },
      { property: 'toArray', allowObjects: ['Children'], message },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: `MemberExpression[property.name=${ITERATOR_HELPER}] > ${ITERATOR}`,
        message: `${message} Spread the iterator into an array first.`,
      },
    ],
  },
};
