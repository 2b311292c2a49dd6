// Hermes has no Intl.PluralRules, without which i18next would count in English in every language.
import 'intl-pluralrules';
