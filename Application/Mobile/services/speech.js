import {setAudioModeAsync} from 'expo-audio';
import * as Speech from 'expo-speech';

const VOICES = {en: 'en-US', zh: 'zh-CN'};

export const speech = {
  /** Lets speech through iOS's silent switch. Call it before the camera takes the microphone. */
  prepare: () => setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'mixWithOthers'}),

  /** Speaks at once, cutting off whatever is being said. */
  async say(text, language) {
    await Speech.stop();
    Speech.speak(text, {language: VOICES[language]});
  },
};
