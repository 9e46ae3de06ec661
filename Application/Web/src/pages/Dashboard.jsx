import {useTranslation} from 'react-i18next';
import {Link} from 'react-router-dom';
import {useApi, useBacklog} from '../api/hooks.js';
import Figures from '../components/Figures.jsx';
import Loaded from '../components/Loaded.jsx';
import PageHeading from '../components/PageHeading.jsx';
import RecentDecisions from '../components/RecentDecisions.jsx';
import {formatAge, formatNumber} from '../tools/format.js';
import './Dashboard.css';

function Task({title, count, note, children}) {
  return (
    <section className="card row apart">
      <div>
        <h2 className="kicker">{title}</h2>
        <p className="task-count">{formatNumber(count)}</p>
        <p className="caption">{note}</p>
      </div>
      {count > 0 && children}
    </section>
  );
}

export default function Dashboard() {
  const {t} = useTranslation();
  const backlog = useBacklog();
  const totals = useApi('/totals');

  return (
    <>
      <PageHeading kicker={t('dashboard.kicker')} title={t('dashboard.title')} />
      <Loaded request={backlog}>
        {({pendingSpots, oldestPendingAt, openReports}) => (
          <div className="tasks">
            <Task
              title={t('dashboard.pendingSpots')}
              count={pendingSpots}
              note={
                pendingSpots
                  ? t('dashboard.oldest', {age: formatAge(oldestPendingAt)})
                  : t('queue.empty')
              }>
              <Link className="button filled" to="/queue">
                {t('dashboard.openQueue')}
              </Link>
            </Task>
            <Task
              title={t('dashboard.openReports')}
              count={openReports}
              note={t(openReports ? 'dashboard.fromDrivers' : 'reports.empty.open')}>
              <Link className="button" to="/reports">
                {t('dashboard.handleReports')}
              </Link>
            </Task>
          </div>
        )}
      </Loaded>
      {backlog.data && (
        <Loaded request={totals}>
          {counts => (
            <div className="card">
              <Figures
                figures={Object.entries(counts).map(([name, count]) => [
                  t(`dashboard.${name}`),
                  count,
                ])}
              />
            </div>
          )}
        </Loaded>
      )}
      <RecentDecisions />
    </>
  );
}
