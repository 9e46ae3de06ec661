import {canDo} from '@kerbsight/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionDialog from '../../components/ActionDialog.jsx';
import ReasonDialog from '../../components/ReasonDialog.jsx';
import {useNotify} from '../../context/NoticeContext.jsx';
import {useSession} from '../../context/SessionContext.jsx';
import CorrectionDialog from './CorrectionDialog.jsx';

const ACTIONS = {
  dismiss: {Dialog: ActionDialog, path: 'dismiss'},
  resolve: {Dialog: ActionDialog, path: 'apply'},
  hide: {Dialog: ReasonDialog, path: 'apply', toBody: hideReason => ({hideReason}), look: 'danger'},
  correct: {Dialog: CorrectionDialog, path: 'apply', toBody: changes => ({changes})},
};

export default function ReportActions({report}) {
  const {t} = useTranslation();
  const {client} = useSession();
  const notify = useNotify();
  // The spot is held as it was when the dialog opened: the list may reload behind it.
  const [{name, spot}, setAsking] = useState({});
  const {Dialog, path, toBody} = ACTIONS[name] ?? {};
  const offered = ['dismiss', canDo(report.spot.status, 'hide') ? 'hide' : 'resolve', 'correct'];

  async function act(input) {
    await client.post(`/reports/${report.id}/${path}`, {
      revision: spot.revision,
      ...toBody?.(input),
    });
    notify(t(`${name}.done`));
  }

  return (
    <div className="row">
      {offered.map(each => (
        <button
          key={each}
          className={`button ${ACTIONS[each].look ?? ''}`}
          onClick={() => setAsking({name: each, spot: report.spot})}>
          {t(`${each}.button`)}
        </button>
      ))}
      {Dialog && (
        <Dialog
          title={t(`${name}.title`)}
          text={t(`${name}.text`)}
          confirm={t(`${name}.button`)}
          spot={spot}
          report={report}
          action={act}
          onClose={() => setAsking({})}
        />
      )}
    </div>
  );
}
