import {useTranslation} from 'react-i18next';
import {FaChevronDown, FaChevronUp} from 'react-icons/fa6';
import {useNavigate} from 'react-router-dom';
import {useShortcut} from './useShortcut.js';

function Step({id, shortcut, label, Icon}) {
  const navigate = useNavigate();
  const go = () => navigate(`/queue/${id}`);
  useShortcut(shortcut, go, Boolean(id));
  return (
    <button
      className="button square"
      aria-label={label}
      title={label}
      aria-keyshortcuts={shortcut}
      disabled={!id}
      onClick={go}>
      <Icon aria-hidden />
      <kbd aria-hidden>{shortcut}</kbd>
    </button>
  );
}

export default function QueueSteps({queue}) {
  const {t} = useTranslation();
  return (
    <div className="row">
      <Step id={queue.previousId} shortcut="K" label={t('review.previous')} Icon={FaChevronUp} />
      <Step id={queue.nextId} shortcut="J" label={t('review.next')} Icon={FaChevronDown} />
    </div>
  );
}
