import {startOutbox} from '../../../tools/contribute/outbox';
import Contribute from '../../Contribute';
import Parking from '../../Parking';
import Spot from '../../Spot';
import SpotCamera from '../../SpotCamera';
import SpotCorrection from '../../SpotCorrection';
import SpotPhoto from '../../SpotPhoto';
import SpotReport from '../../SpotReport';
import Submissions from '../../Submissions';

export default {
  tabs: {Parking},
  screens: {Spot, SpotCorrection, SpotReport, Contribute, SpotCamera, SpotPhoto, Submissions},
  start: startOutbox,
};
