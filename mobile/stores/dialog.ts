import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Delete post". Never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface TextQuestion extends Question {
  /** "Reason" unless given. */
  label?: string;
  /** Common answers, offered as chips. */
  suggestions?: readonly string[];
  maxCharacters?: number;
}

export interface Dialog extends TextQuestion {
  wantsText: boolean;
  answer: (text: string | undefined) => void;
}

export const useDialog = create<{ current?: Dialog }>(() => ({}));

export function dismissDialog(): void {
  useDialog.getState().current?.answer(undefined);
}

function ask(question: TextQuestion, wantsText: boolean): Promise<string | undefined> {
  dismissDialog();
  return new Promise((resolve) => {
    const answer = (text: string | undefined): void => {
      useDialog.setState({ current: undefined });
      resolve(text);
    };
    useDialog.setState({ current: { ...question, wantsText, answer } });
  });
}

export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question, false)) !== undefined;
}

/** Gives the typed text, or undefined if the person backed out. */
export function askReason(question: TextQuestion): Promise<string | undefined> {
  return ask(question, true);
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard what you typed?',
    message: 'It has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
