import {displayPlate} from '@kerbsight/engine/detection/plateGrammar.js';
import {t} from 'i18next';

export const vehicleName = plateText =>
  plateText ? displayPlate(plateText) : t('clip.vehicle.unread');
