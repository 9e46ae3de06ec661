import {createControls} from '../controls';

/** `link` is unsupported, searching, connected or failed. */
export const useGimbal = createControls('gimbal', {link: 'connected', reversed: false});

/** What the stand-in's motors are doing: angles in degrees from straight ahead, for the panel. */
export const useMotors = createControls('motors', {pan: 0, tilt: 0, turning: false});
