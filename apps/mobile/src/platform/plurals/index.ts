// Hermes has no Intl.PluralRules, by which i18next chooses between "1 task" and "2 tasks".
import '@formatjs/intl-pluralrules/polyfill-force.js';

import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
