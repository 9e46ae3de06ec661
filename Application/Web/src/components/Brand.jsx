import {useTranslation} from 'react-i18next';
import mark from '../assets/mark.svg';
import './Brand.css';

export default function Brand() {
  const {t} = useTranslation();
  return (
    <div className="brand">
      <img src={mark} alt="" width="40" height="40" />
      <div>
        <strong>Kerbsight</strong>
        <p className="kicker">{t('common.backOffice')}</p>
      </div>
    </div>
  );
}
