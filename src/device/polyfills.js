// Hermes has no crypto or plural rules, and React Native's URL misreads hosts.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
