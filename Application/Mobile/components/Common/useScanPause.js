import {useFocusEffect} from '@react-navigation/native';
import {pauseEngineChores} from '../../tools/library/chores';

/** While this screen is in front, the library's background work leaves the processor to it. */
export default function useScanPause() {
  useFocusEffect(pauseEngineChores);
}
