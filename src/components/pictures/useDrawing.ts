import {useEffect, useRef, useState} from 'react';

interface Drawn {
  path?: string;
  hasFailed?: boolean;
}

/** Draws again whenever `key` changes, and never gives an older key's picture. */
export function useDrawing(
  key: string,
  draw: (signal: AbortSignal) => Promise<string | undefined>,
): Drawn {
  const [drawn, setDrawn] = useState<Drawn & {key?: string}>({});
  // Inside a memo component, `useEffectEvent` keeps its first callback.
  const latestDraw = useRef(draw);
  latestDraw.current = draw;

  useEffect(() => {
    const stopper = new AbortController();
    const show = (result: Drawn) => {
      if (!stopper.signal.aborted) {
        setDrawn({key, ...result});
      }
    };
    latestDraw.current(stopper.signal).then(
      path => show({path}),
      () => show({hasFailed: true}),
    );
    return () => stopper.abort();
  }, [key]);

  return drawn.key === key ? drawn : {};
}
