import { basename, dirname, resolve } from 'node:path';

import { filesIn, flawsOf, GAP, placeholdersIn, receiverOf, textOf } from './source';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
const STRINGS_FILE = /[sS]trings\.ts$/;
/** Whatever is given to one of these is read by a person. */
const SHOWS_TEXT =
  /^(children|(aria-)?label|title|hint|placeholder|message|detail|action|alt|text|\w+(Label|Hint|Title)|show(Success|Failure))$/;

const files = filesIn('apps/mobile/src');
const code = files.filter(({ path }) => !STRINGS_FILE.test(path));

/** From each key, as `feature:path.to.name`, to its texts by plural form. A plain text has ''. */
function byKey(features) {
  const keys = new Map();
  function add(path, value) {
    if (typeof value !== 'string') {
      for (const [name, part] of Object.entries(value)) add(`${path}.${name}`, part);
      return;
    }
    const key = path.replace('.', ':').replace(PLURAL_FORM, '');
    keys.set(key, { ...keys.get(key), [PLURAL_FORM.exec(path)?.[1] ?? '']: value });
  }
  for (const [feature, strings] of Object.entries(features)) add(feature, strings);
  return keys;
}

export const englishStrings = Object.fromEntries(
  await Promise.all(
    files
      .filter(({ path }) => /(features\/\w+|i18n)\/strings\.ts$/.test(path))
      .map(async ({ path }) => [
        basename(dirname(path)).replace('i18n', 'common'),
        (await import(resolve(path))).strings,
      ]),
  ),
);
const english = byKey(englishStrings);

function faultsInForms(forms, original, language) {
  const allowed = Object.values(original).flatMap(placeholdersIn);
  const counts = !('' in original) || (allowed.includes('count') && !('' in forms));
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const wanted = counts ? [...pluralCategories, ...('zero' in original ? ['zero'] : [])] : [''];
  return [
    ...wanted.filter((form) => !(form in forms)).map((form) => `lacks the form “${form}”`),
    ...Object.entries(forms).flatMap(([form, text]) => {
      if (!wanted.includes(form)) return [`has no use for the form “${form}”`];
      const model = original[form] ?? original.other ?? original[''];
      // A form may put its number into words.
      const needed = placeholdersIn(model).filter((name) => !counts || name !== 'count');
      return flawsOf(text, counts ? [...allowed, 'count'] : allowed, needed);
    }),
  ];
}

/** Holds a language's strings to the English ones. */
export function faultsInStrings(strings, language) {
  const translated = byKey(strings);
  return [...new Set([...english.keys(), ...translated.keys()])].flatMap((key) => {
    if (!translated.has(key)) return `${key}: is missing`;
    if (!english.has(key)) return `${key}: is unused`;
    return faultsInForms(translated.get(key), english.get(key), language).map(
      (fault) => `${key}: ${fault}`,
    );
  });
}

/** Every key that a file's texts could make with the features and prefixes that it names. */
function keysNamedIn({ path, nodes }) {
  const texts = nodes.filter((node) => new RegExp(`^[\\w.:${GAP}-]+$`).test(textOf(node) ?? ''));
  const scopes = texts
    .filter((node) => ['useTranslation', 'getFixedT', 'keyPrefix'].includes(receiverOf(node)))
    .map(textOf);
  const own = /features\/(\w+)/.exec(path)?.[1];
  const features = [...scopes, own, 'common'].filter((name) => name in englishStrings);
  const starts = features.flatMap((feature) => [
    `${feature}:`,
    ...scopes.map((prefix) => `${feature}:${prefix}.`),
  ]);
  return texts
    .filter((node) => !textOf(node).includes(GAP) || receiverOf(node) === 't')
    .flatMap((node) => ['', ...starts].map((start) => start + textOf(node)))
    .filter((key) => !(own && key.startsWith(`common:${GAP}`)));
}

export function unusedKeys() {
  const named = new Set(code.flatMap(keysNamedIn));
  const patterns = [...named]
    .filter((key) => key.includes(GAP))
    .map((key) => new RegExp(`^${key.replaceAll('.', '\\.').replaceAll(GAP, '[\\w-]+')}$`));
  return [...english.keys()].filter(
    (key) => !named.has(key) && !patterns.some((pattern) => pattern.test(key)),
  );
}

/** Words that are written straight into a screen. */
export function textWithoutKey() {
  return code.flatMap(({ path, nodes }) =>
    nodes
      .filter((node) => {
        const words = textOf(node) ?? '';
        if (!/\p{L}{2}/u.test(words) || !SHOWS_TEXT.test(receiverOf(node))) return false;
        // Outside an element's content, a word such as `overdue` or `task.edit` is a name.
        return receiverOf(node) === 'children' || !/^[a-z#][\w.:-]*$/.test(words);
      })
      .map((node) => `${path}: ${textOf(node).trim()}`),
  );
}
