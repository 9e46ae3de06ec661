import {removeStrayPictures} from '../../../tools/live/pollPictures';
import Gimbal from '../../Gimbal';
import Warning from '../../Warning';
import WarningSettings from '../../Warning/WarningSettings';
import WarningOptions from '../../WarningOptions';

export default {
  screens: {Warning, WarningOptions, Gimbal},
  SettingsSection: WarningSettings,
  start(services) {
    removeStrayPictures(services);
  },
};
