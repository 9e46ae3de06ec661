import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import Badge from '../../components/Badge.jsx';
import {formatDateTime, formatField} from '../../tools/format.js';

const FIELDS = ['description', 'freeConditions', 'hours', 'maxStayMinutes'];

export default function Details({spot}) {
  const {t} = useTranslation();
  return (
    <section className="card stack">
      <div className="row apart">
        <h2>{t('review.details')}</h2>
        <Badge name={spot.status} />
      </div>
      <dl className="details">
        {FIELDS.map(name => (
          <Fragment key={name}>
            <dt className="caption">{t(`fields.${name}`)}</dt>
            <dd className="written">{formatField(name, spot[name])}</dd>
          </Fragment>
        ))}
        <dt className="caption">{t('columns.submitted')}</dt>
        <dd>{formatDateTime(spot.submittedAt)}</dd>
      </dl>
    </section>
  );
}
