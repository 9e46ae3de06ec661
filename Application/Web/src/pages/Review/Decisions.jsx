import {canDo} from '@kerbsight/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router-dom';
import ActionDialog from '../../components/ActionDialog.jsx';
import ReasonDialog from '../../components/ReasonDialog.jsx';
import {useNotify} from '../../context/NoticeContext.jsx';
import {useSession} from '../../context/SessionContext.jsx';
import {formatDate, formatName} from '../../tools/format.js';
import {useShortcut} from './useShortcut.js';

const DECISIONS = {
  reject: {shortcut: 'R', look: 'danger', Dialog: ReasonDialog},
  approve: {shortcut: 'A', look: 'filled', Dialog: ActionDialog},
  hide: {shortcut: 'H', look: 'danger', Dialog: ReasonDialog},
  unhide: {shortcut: 'H', look: 'filled', Dialog: ActionDialog},
};

function DecisionButton({name, onPress}) {
  const {t} = useTranslation();
  const {shortcut, look} = DECISIONS[name];
  useShortcut(shortcut, onPress);
  return (
    <button className={`button ${look}`} aria-keyshortcuts={shortcut} onClick={onPress}>
      {t(`${name}.button`)}
      <kbd aria-hidden>{shortcut}</kbd>
    </button>
  );
}

export default function Decisions({spot, author, queue}) {
  const {t} = useTranslation();
  const {client} = useSession();
  const notify = useNotify();
  const navigate = useNavigate();
  const [asking, setAsking] = useState(null);
  const name = formatName(author.displayName, author.id);
  const decision = asking?.decision;
  const Dialog = DECISIONS[decision]?.Dialog;
  const grantsReward = decision === 'approve' && spot.rewardEligible;

  async function decide(reason) {
    const body = {revision: asking.revision, reason};
    const {reward} = await client.post(`/spots/${spot.id}/${decision}`, body);
    notify(
      reward
        ? t('approve.rewarded', {name, date: formatDate(reward.endsAt)})
        : t(`${decision}.done`),
    );
    const following = queue.nextId ?? queue.previousId ?? '';
    if (spot.status === 'pending') navigate(`/queue/${following}`);
  }

  return (
    <div className="row">
      {Object.keys(DECISIONS)
        .filter(each => canDo(spot.status, each))
        .map(each => (
          <DecisionButton
            key={each}
            name={each}
            onPress={() => setAsking({decision: each, revision: spot.revision})}
          />
        ))}
      {asking && (
        <Dialog
          title={t(`${decision}.title`)}
          text={t(grantsReward ? 'approve.rewardText' : `${decision}.text`, {name})}
          confirm={t(`${decision}.button`)}
          action={decide}
          onClose={() => setAsking(null)}
        />
      )}
    </div>
  );
}
