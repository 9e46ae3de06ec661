import dayjs from 'dayjs';
import 'dayjs/locale/zh-cn';
import {getLocales} from 'expo-localization';
import i18next from 'i18next';
// Hermes has no plural rules, and without them a Chinese text about one thing comes out in English.
import 'intl-pluralrules';
import {initReactI18next} from 'react-i18next';
import en from '../locales/en';
import zh from '../locales/zh';
import {useSettings} from './settingsStore';

const resources = {en: {translation: en}, zh: {translation: zh}};
const DATE_LOCALES = {en: 'en', zh: 'zh-cn'};

const systemLanguage = () =>
  getLocales().find(locale => locale.languageCode in resources)?.languageCode ?? 'en';

i18next.use(initReactI18next).init({
  resources,
  // Until the stored choice is read, which can fail.
  lng: systemLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: {escapeValue: false},
});

function applyLanguage({language}) {
  const code = language === 'system' ? systemLanguage() : language;
  dayjs.locale(DATE_LOCALES[code]);
  i18next.changeLanguage(code);
}

/** Keeps texts and dates in the chosen language. Returns the way to stop. */
export function followLanguage() {
  applyLanguage(useSettings.getState());
  return useSettings.subscribe(applyLanguage);
}
