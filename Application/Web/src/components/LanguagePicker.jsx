import {useTranslation} from 'react-i18next';
import {chooseLanguage, LANGUAGES} from '../tools/i18n.js';

export default function LanguagePicker() {
  const {t, i18n} = useTranslation();
  return (
    <select
      className="input"
      aria-label={t('common.language')}
      value={i18n.resolvedLanguage}
      onChange={event => chooseLanguage(event.target.value)}>
      {Object.entries(LANGUAGES).map(([code, name]) => (
        <option key={code} value={code}>
          {name}
        </option>
      ))}
    </select>
  );
}
