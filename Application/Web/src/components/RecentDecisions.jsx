import {useTranslation} from 'react-i18next';
import {Link} from 'react-router-dom';
import {useApi} from '../api/hooks.js';
import LogTable from './LogTable.jsx';

const SHOWN = 5;

/** The latest lines of the log, if there are any. `filter` holds a `spotId` or a `userId`. */
export default function RecentDecisions({filter, without}) {
  const {t} = useTranslation();
  const {data} = useApi('/log', filter);
  if (!data?.total) return null;
  return (
    <section className="stack close">
      <div className="row apart">
        <h2>{t('log.recent')}</h2>
        {data.total > SHOWN && (
          <Link to={`/log?${new URLSearchParams(filter)}`}>{t('log.seeAll')}</Link>
        )}
      </div>
      <LogTable lines={data.items.slice(0, SHOWN)} without={without} />
    </section>
  );
}
