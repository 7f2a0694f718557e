// Hermes has neither `crypto`, which ids need, nor the plural rules that i18next needs.
import 'react-native-get-random-values';
import 'intl-pluralrules';
