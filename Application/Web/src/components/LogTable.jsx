import {t} from 'i18next';
import {formatDateTime, formatList, formatReason} from '../tools/format.js';
import {SpotLink, UserLink} from './Links.jsx';
import Table from './Table.jsx';

// A correction's note lists the fields that it changed.
const formatNote = ({action, note}) =>
  action === 'correct'
    ? formatList(note.split(',').map(name => t(`fields.${name}`)))
    : formatReason(note);

const COLUMNS = {
  action: line => (
    <div>
      <strong className="unbroken">{t(`log.actions.${line.action}`)}</strong>
      {line.note && <p className="caption">{formatNote(line)}</p>}
    </div>
  ),
  spot: line => line.spotId && <SpotLink id={line.spotId} address={line.spotAddress} />,
  user: line =>
    line.userId ? (
      <UserLink id={line.userId} name={line.userName} />
    ) : (
      <span className="muted">{t('log.deletedUser')}</span>
    ),
  moderator: line => line.moderatorName,
  when: line => <span className="caption unbroken">{formatDateTime(line.createdAt)}</span>,
};

export default function LogTable({lines, without}) {
  return <Table label={t('log.title')} columns={COLUMNS} items={lines} without={without} />;
}
