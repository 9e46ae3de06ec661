import {SPOT_FIELDS} from '@kerbsight/rules';
import {t} from 'i18next';
import Age from '../../components/Age.jsx';
import Badge from '../../components/Badge.jsx';
import {UserLink} from '../../components/Links.jsx';
import SpotSummary from '../../components/SpotSummary.jsx';
import Table from '../../components/Table.jsx';
import {formatField} from '../../tools/format.js';
import ReportActions from './ReportActions.jsx';

const COLUMNS = {
  field: ({id}) => <strong>{t(`fields.${id}`)}</strong>,
  current: ({id, current}) => <span className="written muted">{formatField(id, current)}</span>,
  suggested: ({id, suggested}) => <span className="written">{formatField(id, suggested)}</span>,
};

export default function ReportCard({report}) {
  const {spot, changes} = report;
  const suggestions = SPOT_FIELDS.filter(name => changes?.[name] !== undefined).map(name => ({
    id: name,
    current: spot[name],
    suggested: changes[name],
  }));

  return (
    <article className="card stack report">
      <div className="row apart">
        <SpotSummary spot={spot} />
        <div className="row">
          {spot.status === 'hidden' && <Badge name="hidden" />}
          <Badge name={report.type} />
        </div>
      </div>
      <blockquote className="written">{report.text}</blockquote>
      {suggestions.length > 0 && (
        <Table label={t('columns.suggested')} columns={COLUMNS} items={suggestions} />
      )}
      <div className="row apart">
        <div className="row">
          <UserLink id={report.userId} name={report.userName} />
          <Age date={report.createdAt} />
        </div>
        {report.status === 'open' ? (
          <ReportActions report={report} />
        ) : (
          <Badge name={report.status} />
        )}
      </div>
    </article>
  );
}
