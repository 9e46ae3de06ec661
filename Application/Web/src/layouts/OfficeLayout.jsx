import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FaBars,
  FaClockRotateLeft,
  FaFlag,
  FaGaugeHigh,
  FaGift,
  FaInbox,
  FaRightFromBracket,
  FaSquareParking,
  FaUsers,
  FaXmark,
} from 'react-icons/fa6';
import {NavLink, Outlet, useLocation} from 'react-router-dom';
import {useBacklog} from '../api/hooks.js';
import Brand from '../components/Brand.jsx';
import LanguagePicker from '../components/LanguagePicker.jsx';
import {useSession} from '../context/SessionContext.jsx';
import {formatNumber} from '../tools/format.js';
import './OfficeLayout.css';

const SECTIONS = [
  {to: '/', name: 'dashboard', Icon: FaGaugeHigh},
  {to: '/queue', name: 'queue', Icon: FaInbox, waiting: 'pendingSpots'},
  {to: '/reports', name: 'reports', Icon: FaFlag, waiting: 'openReports'},
  {to: '/spots', name: 'spots', Icon: FaSquareParking},
  {to: '/users', name: 'users', Icon: FaUsers},
  {to: '/rewards', name: 'rewards', Icon: FaGift},
  {to: '/log', name: 'log', Icon: FaClockRotateLeft},
];

export default function OfficeLayout() {
  const {t, i18n} = useTranslation();
  const {moderator, signOut} = useSession();
  const {data: backlog} = useBacklog();
  const {key} = useLocation();
  const [unfolded, setUnfolded] = useState(false);

  useEffect(() => {
    setUnfolded(false);
    window.scrollTo(0, 0);
  }, [key]);

  return (
    <div className="office">
      <header className="sidebar" data-unfolded={unfolded}>
        <div className="sidebar-top">
          <Brand />
          <button
            className="button square"
            aria-label={t('common.menu')}
            aria-expanded={unfolded}
            onClick={() => setUnfolded(!unfolded)}>
            {unfolded ? <FaXmark aria-hidden /> : <FaBars aria-hidden />}
          </button>
        </div>
        <nav aria-label={t('common.menu')}>
          {SECTIONS.map(({to, name, Icon, waiting}) => (
            <NavLink key={to} to={to}>
              <Icon aria-hidden />
              {t(`${name}.title`)}
              {backlog?.[waiting] > 0 && (
                <span className="waiting">{formatNumber(backlog[waiting])}</span>
              )}
            </NavLink>
          ))}
        </nav>
        <div className="sidebar-account">
          <p className="kicker">{t('common.signedInAs')}</p>
          <strong>{moderator.username}</strong>
          <LanguagePicker />
          <button className="button" onClick={signOut}>
            <FaRightFromBracket aria-hidden />
            {t('common.signOut')}
          </button>
        </div>
      </header>
      <main key={i18n.language}>
        <Outlet />
      </main>
    </div>
  );
}
