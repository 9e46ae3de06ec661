import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from '../locales/en.json';
import zh from '../locales/zh.json';

const STORAGE_KEY = 'kerbsight.language';

export const LANGUAGES = {en: 'English', zh: '简体中文'};

export function chooseLanguage(language) {
  localStorage.setItem(STORAGE_KEY, language);
  i18next.changeLanguage(language);
}

i18next.on('languageChanged', () => {
  document.documentElement.lang = i18next.resolvedLanguage === 'zh' ? 'zh-Hans' : 'en';
});

i18next.use(initReactI18next).init({
  resources: {en: {translation: en}, zh: {translation: zh}},
  lng: localStorage.getItem(STORAGE_KEY) ?? navigator.language,
  fallbackLng: 'en',
  interpolation: {escapeValue: false},
});
