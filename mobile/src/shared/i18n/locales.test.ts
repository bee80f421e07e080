import * as areas from './locales';

/** Replaces each text with the set of its placeholders, formats included. */
function listPlaceholders(value, key = '') {
  if (typeof value !== 'string') {
    return Object.fromEntries(
      Object.entries(value).map(([childKey, child]) => [
        childKey,
        listPlaceholders(child, childKey),
      ]),
    );
  }
  // A singular form may spell out its count.
  const text = key.endsWith('_one') ? value.replace(/{{count\b.*?}}/g, '') : value;
  return new Set(text.match(/{{.*?}}/g));
}

it.each(Object.entries(areas))(
  '%s uses the same placeholders in both languages',
  (_name, { en, id }) => {
    expect(listPlaceholders(id)).toEqual(listPlaceholders(en));
  },
);
