import {noteEvent, useDevice} from '../controls';

const isGranted = async name => useDevice.getState()[name];

export const permissions = {
  isGranted,
  request: isGranted,
  openSettings: async () => noteEvent('opened', 'System Settings: use the Permissions switches'),
};
