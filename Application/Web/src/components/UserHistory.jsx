import {useTranslation} from 'react-i18next';
import {formatDate} from '../tools/format.js';
import Figures from './Figures.jsx';

export default function UserHistory({user}) {
  const {t} = useTranslation();
  return (
    <>
      <Figures
        figures={Object.entries(user.history).map(([status, count]) => [
          t(`badges.${status}`),
          count,
        ])}
      />
      <p className="caption">
        {t('users.joined', {
          date: formatDate(user.createdAt),
          provider: t(`users.${user.provider}`),
        })}
      </p>
    </>
  );
}
