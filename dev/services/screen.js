import {createControls} from '../controls';

const useDisplay = createControls('display', {driving: false, dimmed: false});

export const screen = {
  keepAwake: () => () => {},

  setDriving(driving) {
    useDisplay.setState({driving});
  },

  async setDimmed(dimmed) {
    useDisplay.setState({dimmed});
  },
};
