import { ApiError } from '../api/ApiError';
import en from './en';
import { i18n } from './index';
import ja from './ja';
import { translateError } from './translateError';

function listTexts(node: object | string, key = ''): [string, string][] {
  return typeof node === 'string'
    ? [[key, node]]
    : Object.entries(node).flatMap(([name, child]) =>
        listTexts(child, `${key}.${name}`),
      );
}

function listPlaceholders(text = '') {
  return [...text.matchAll(/\{\{(\w+)/g)].map(match => match[1]);
}

afterEach(() => i18n.changeLanguage('en'));

test('Japanese texts use only placeholders that the English texts have', () => {
  const englishTexts = new Map(listTexts(en));

  const mismatches = listTexts(ja).filter(([key, text]) =>
    listPlaceholders(text).some(
      name =>
        name !== 'count' &&
        !listPlaceholders(englishTexts.get(key)).includes(name),
    ),
  );

  expect(mismatches).toEqual([]);
});

test.each([
  ['en', 1, 'Continue with 1 tag'],
  ['en', 7, 'Continue with 7 tags'],
  ['ja', 1, '1個のタグで次へ'],
])(
  '%s pluralizes a count of %d without Intl.PluralRules',
  (lng, count, expectedText) => {
    const { PluralRules } = Intl;
    Object.assign(Intl, { PluralRules: undefined });
    try {
      jest.isolateModules(() => {
        const { i18n: isolatedInstance } = require('./index');
        expect(
          isolatedInstance.t('onboarding.registration.continueWithTags', {
            lng,
            count,
          }),
        ).toBe(expectedText);
      });
    } finally {
      Object.assign(Intl, { PluralRules });
    }
  },
);

describe('translateError', () => {
  test('finds the code of an API error in any feature', () => {
    expect(translateError(new ApiError(400, 'code_expired', ''))).toBe(
      en.onboarding.errors.code_expired,
    );
  });

  test('uses the current language', async () => {
    await i18n.changeLanguage('ja');

    expect(translateError('network_error')).toBe(
      ja.common.errors.network_error,
    );
  });

  test.each([new Error('stack overflow'), 'new_code', 'constructor', null])(
    'gives the general message for %p',
    error => {
      expect(translateError(error)).toBe(en.common.errors.unknown);
    },
  );
});
