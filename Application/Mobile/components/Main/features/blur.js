import {t} from 'i18next';
import {settleBlurJobs} from '../../../tools/blur/blurJobs';
import {notify} from '../../../tools/notify';
import Blur from '../../Blur';

export default {
  screens: {Blur},
  start() {
    settleBlurJobs().then(cutShort => cutShort > 0 && notify(t('blur.interrupted'), 'warning'));
  },
};
