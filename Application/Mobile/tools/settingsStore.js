import {createPersistedStore} from './persistedStore';

/** `language` is 'system', 'en' or 'zh'. `consentedAt` is when the welcome was accepted. */
export const useSettings = createPersistedStore('settings', {
  language: 'system',
  consentedAt: null,
});
