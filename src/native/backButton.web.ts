import type {BackButton} from '../types/device';

// One spare history entry catches the press, so that it does not leave the app.
const SPARE = 'cardstill';

let onBack: (() => void) | null = null;

function keepSpareEntry() {
  if (onBack && window.history.state !== SPARE) {
    window.history.pushState(SPARE, '');
  }
}

window.addEventListener('popstate', ({state}) => {
  if (onBack) {
    keepSpareEntry();
    onBack();
  } else if (state !== SPARE) {
    window.history.back();
  }
});

export const backButton: BackButton = {
  setHandler(handler) {
    onBack = handler;
    keepSpareEntry();
  },
};
