import {startLibrary} from '../../../tools/library/startLibrary';
import Record from '../../Record';
import RecorderSettings from '../../Record/RecorderSettings';
import Videos from '../../Videos';

export default {
  tabs: {Videos},
  screens: {Record},
  SettingsSection: RecorderSettings,
  start: startLibrary,
};
