import {create} from 'zustand';
import {explainFailure} from '../../services/storage/space';
import type {Watcher} from '../../types/progress';

interface Choice<Label extends string = string> {
  label: Label;
  kind?: 'primary' | 'secondary' | 'danger';
}

interface Question<Label extends string = string> {
  title: string;
  message?: string;
  /** Set apart from the message, for a consequence that is easy to miss. */
  warning?: string;
  choices: Choice<Label>[];
  dismissLabel?: string;
}

interface Dialogs {
  /** The first is on screen. */
  questions: (Question & {answer(label: string | null): void})[];
  progress: {label: string; done: number; total: number; cancel(): void} | null;
}

export const useDialogs = create<Dialogs>(() => ({
  questions: [],
  progress: null,
}));

/** Gives the label that was chosen, or null when the dialog was dismissed. */
export function ask<const Label extends string>(
  question: Question<Label>,
): Promise<Label | null> {
  return new Promise(resolve => {
    const asked = {
      ...question,
      answer(label: string | null) {
        useDialogs.setState(({questions}) => ({
          questions: questions.filter(other => other !== asked),
        }));
        resolve(label as Label | null);
      },
    };
    useDialogs.setState(({questions}) => ({questions: [...questions, asked]}));
  });
}

/** False when no question is on screen. */
export function dismissQuestion(): boolean {
  const question = useDialogs.getState().questions.at(0);
  question?.answer(null);
  return !!question;
}

export async function confirmLoss(
  title: string,
  message: string,
  label = 'Delete',
): Promise<boolean> {
  return (
    (await ask({title, message, choices: [{label, kind: 'danger'}]})) !== null
  );
}

export async function tell(title: string, message: string): Promise<void> {
  await ask({title, message, choices: [], dismissLabel: 'OK'});
}

export async function showFailure(error: unknown): Promise<void> {
  await tell('That didn’t work', await explainFailure(error));
}

/** Covers the screen with a progress bar, from the work's first report. */
export async function withProgress<T>(
  label: string,
  work: (watcher: Watcher) => Promise<T>,
): Promise<T> {
  const stopper = new AbortController();
  const cancel = () => stopper.abort();
  try {
    return await work({
      signal: stopper.signal,
      onProgress: (done, total) =>
        useDialogs.setState({progress: {label, done, total, cancel}}),
    });
  } finally {
    useDialogs.setState({progress: null});
  }
}
