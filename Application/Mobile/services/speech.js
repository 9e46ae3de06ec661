import {setAudioModeAsync} from 'expo-audio';
import * as Speech from 'expo-speech';
import {Platform} from 'react-native';

const IOS_VOICES = {en: 'en-US', zh: 'zh-CN'};

export const speech = {
  /** Lets speech through iOS's silent switch. Call it before the camera takes the microphone. */
  async prepare() {
    // On Android this call would also turn the speakerphone on.
    if (Platform.OS !== 'ios') return;
    await setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'mixWithOthers'});
  },

  /** Speaks at once, cutting off whatever is being said. */
  async say(text, language) {
    await Speech.stop();
    // On Android, expo-speech takes a tag with a region for a language that does not exist.
    Speech.speak(text, {language: Platform.OS === 'ios' ? IOS_VOICES[language] : language});
  },
};
