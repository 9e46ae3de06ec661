import {requireOptionalNativeModule} from 'expo';
import {createDockKitGimbal} from '../modules/gimbal/dockKit';

export const gimbal = createDockKitGimbal(requireOptionalNativeModule('KerbsightGimbal'));
