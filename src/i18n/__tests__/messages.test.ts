import {i18n} from '..';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const getMessages = language =>
  flattenMessages(i18n.getResourceBundle(language, 'translation'));
const getPlaceholders = message =>
  [...new Set(message.match(/{{\w+}}/g))].sort().join();

test('every Chinese message has the placeholders of its English message', () => {
  const englishMessages = new Map(getMessages('en'));

  const mismatches = getMessages('zh').filter(
    ([key, message]) =>
      getPlaceholders(message) !== getPlaceholders(englishMessages.get(key)),
  );

  expect(mismatches).toEqual([]);
});
