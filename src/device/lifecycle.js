import { AppState } from 'react-native';

let openPrompts = 0;

/** Android pauses the app under its own prompts, though nobody has left it. */
export const withSystemPrompt = async show => {
  openPrompts += 1;
  try {
    return await show();
  } finally {
    openPrompts -= 1;
  }
};

export const lifecycle = {
  onForeground: listener => {
    let hasLeft = AppState.currentState === 'background' && openPrompts === 0;
    const events = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        hasLeft = openPrompts === 0;
      } else if (hasLeft) {
        hasLeft = false;
        listener();
      }
    });
    return () => events.remove();
  },
};
