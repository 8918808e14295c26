import {createContext, useContext} from 'react';
import {LIGHT, type Colors} from './colors';

export const ColorsContext = createContext(LIGHT);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Makes a hook that gives a style sheet in the colours in force. */
export function themed<Sheet>(build: (colors: Colors) => Sheet): () => Sheet {
  const sheets = new Map<Colors, Sheet>();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) {
      sheets.set(colors, build(colors));
    }
    return sheets.get(colors)!;
  };
}
