import {SPOT_FIELDS} from '@kerbsight/rules';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {callApi} from '../api';

/** The fields of `values` that differ from the spot's, or nothing if none does. */
export function changesTo(spot, values) {
  const changed = SPOT_FIELDS.filter(name => name in values && !isEqual(values[name], spot[name]));
  return changed.length > 0 ? pick(values, changed) : undefined;
}

/** `report` is {id, spotId, type, text, changes?}. Sent again under its id, it makes no twin. */
export const sendReport = (services, report) =>
  callApi(services, {method: 'post', url: '/reports', data: report});
