import {setAudioModeAsync} from 'expo-audio';
import * as Speech from 'expo-speech';
import {Platform} from 'react-native';

const IOS_VOICES = {en: 'en-US', zh: 'zh-CN'};

const PREPARATIONS = {
  // A camera that takes the microphone replaces this mode, and does not put it back.
  ios: () => setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'mixWithOthers'}),
  // Any first call starts the speech engine, which the first alert would otherwise wait for.
  android: () => Speech.isSpeakingAsync(),
};

export const speech = {
  /**
   * Readies speech to sound at once, over music and through iOS's silent switch. Never call it while
   * the camera has the microphone. If the system refuses, as it may in a call, speech is still tried.
   */
  prepare: () => PREPARATIONS[Platform.OS]().catch(() => {}),

  /** Speaks at once, cutting off whatever is being said. */
  async say(text, language) {
    await Speech.stop();
    // On Android, expo-speech takes a tag with a region for a language that does not exist.
    Speech.speak(text, {language: Platform.OS === 'ios' ? IOS_VOICES[language] : language});
  },
};
