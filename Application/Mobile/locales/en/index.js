import account from './account.json';
import blur from './blur.json';
import clip from './clip.json';
import common from './common.json';
import contribute from './contribute.json';
import evidence from './evidence.json';
import gimbal from './gimbal.json';
import home from './home.json';
import legal from './legal.json';
import parking from './parking.json';
import record from './record.json';
import settings from './settings.json';
import videos from './videos.json';
import vip from './vip.json';
import warning from './warning.json';

export default {
  account,
  blur,
  clip,
  common,
  contribute,
  evidence,
  gimbal,
  home,
  legal,
  parking,
  record,
  settings,
  videos,
  vip,
  warning,
};
