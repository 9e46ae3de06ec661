import {useCamera} from '../camera/cameraControls';

export const battery = {
  watch(onChange) {
    const report = ({batteryPercent, charging}) =>
      onChange({level: batteryPercent / 100, charging});
    report(useCamera.getState());
    return useCamera.subscribe(report);
  },
};
