import {noteEvent} from '../controls';

export const speech = {
  prepare: async () => {},

  async say(text, language) {
    noteEvent('spoken', text);
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), {lang: language}));
  },
};
