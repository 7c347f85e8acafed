import Tts from 'react-native-tts';

let turn = 0;

// Every reply is on the screen too, so a missing engine or voice is no error.
const staySilent = () => {};

const stop = () => {
  turn += 1;
  return Tts.stop().catch(staySilent);
};

const say = async (text, language) => {
  stop();
  const ownTurn = turn;
  await Tts.getInitStatus();
  await Tts.setDefaultLanguage(language);
  if (ownTurn === turn) {
    await Tts.speak(text);
  }
};

export const speech = {
  speak: (text, language) => say(text, language).catch(staySilent),
  stop,
};
