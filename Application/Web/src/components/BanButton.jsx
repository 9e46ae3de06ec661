import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FaBan, FaUserCheck} from 'react-icons/fa6';
import {useNotify} from '../context/NoticeContext.jsx';
import {useSession} from '../context/SessionContext.jsx';
import {formatName} from '../tools/format.js';
import ActionDialog from './ActionDialog.jsx';
import ReasonDialog from './ReasonDialog.jsx';

export default function BanButton({user}) {
  const {t} = useTranslation();
  const {client} = useSession();
  const notify = useNotify();
  const [asking, setAsking] = useState(null);
  const name = formatName(user.displayName, user.id);
  const offered = user.banned ? 'unban' : 'ban';
  const Dialog = asking === 'ban' ? ReasonDialog : ActionDialog;

  async function change(reason) {
    await client.post(`/users/${user.id}/${asking}`, {reason});
    notify(t(`${asking}.done`, {name}));
  }

  return (
    <>
      <button
        className={`button ${user.banned ? '' : 'danger'}`}
        onClick={() => setAsking(offered)}>
        {user.banned ? <FaUserCheck aria-hidden /> : <FaBan aria-hidden />}
        {t(`${offered}.button`)}
      </button>
      {asking && (
        <Dialog
          ownWords
          title={t(`${asking}.title`, {name})}
          text={t(`${asking}.text`)}
          confirm={t(`${asking}.button`)}
          action={change}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
