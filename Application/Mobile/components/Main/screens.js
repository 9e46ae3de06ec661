import About from '../About';
import Blur from '../Blur';
import ClipDetail from '../ClipDetail';
import Contribute from '../Contribute';
import DeleteAccount from '../DeleteAccount';
import DeviceCheck from '../DeviceCheck';
import Evidence from '../Evidence';
import Gimbal from '../Gimbal';
import Legal from '../Legal';
import ManageAccount from '../ManageAccount';
import Profile from '../Profile';
import Record from '../Record';
import Settings from '../Settings';
import SignIn from '../SignIn';
import Spot from '../Spot';
import SpotCamera from '../SpotCamera';
import SpotCorrection from '../SpotCorrection';
import SpotPhoto from '../SpotPhoto';
import SpotReport from '../SpotReport';
import Submissions from '../Submissions';
import ViolationClip from '../ViolationClip';
import Vip from '../Vip';
import Warning from '../Warning';
import WarningOptions from '../WarningOptions';

/** The screens that open over the tabs, by route name. */
export const SCREENS = {
  About,
  Blur,
  ClipDetail,
  Contribute,
  DeleteAccount,
  DeviceCheck,
  Evidence,
  Gimbal,
  Legal,
  ManageAccount,
  Profile,
  Record,
  Settings,
  SignIn,
  Spot,
  SpotCamera,
  SpotCorrection,
  SpotPhoto,
  SpotReport,
  Submissions,
  ViolationClip,
  Vip,
  Warning,
  WarningOptions,
};
