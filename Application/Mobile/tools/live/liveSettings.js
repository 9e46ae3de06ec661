import {DEFAULT_STEERING} from '@kerbsight/engine/live/gimbalController.js';
import {createPersistedStore} from '../persistedStore';

export const useWarningSettings = createPersistedStore('warning', {early: false});

/** `kind` is face, vehicle or person. The steering settings hold for all three. */
export const useGimbalSettings = createPersistedStore('gimbal', {
  kind: 'person',
  ...DEFAULT_STEERING,
});
