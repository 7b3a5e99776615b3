import { create } from 'zustand';

interface Question<Value> {
  title: string;
  message?: string;
  answers: { label: string; value: Value }[];
  destructive?: boolean;
  cancelLabel?: string;
}

interface OpenQuestion extends Question<unknown> {
  settle(value: unknown): void;
}

export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Gives the chosen answer's value, or `undefined` when the question is dismissed. */
export function ask<Value>(question: Question<Value>): Promise<Value | undefined> {
  useQuestion.getState().question?.settle(undefined);
  return new Promise((resolve) => {
    const settle = (value: Value | undefined): void => {
      useQuestion.setState({ question: null });
      resolve(value);
    };
    useQuestion.setState({ question: { ...question, settle } });
  });
}

export async function confirmed({
  action,
  ...question
}: Omit<Question<true>, 'answers'> & { action: string }): Promise<boolean> {
  return (await ask({ ...question, answers: [{ label: action, value: true }] })) ?? false;
}
