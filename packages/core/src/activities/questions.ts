import { z } from 'zod';

import { fold, Id, text, TITLE_LIMIT, type FieldErrors } from '../common';

export const QUESTION_LIMIT = 20;
export const QUESTION_TEXT_LIMIT = 200;
export const QUESTION_CHOICE_LIMIT = 30;
export const ANSWER_LIMIT = 500;

export const QuestionKind = z.enum(['text', 'one', 'several'], 'Choose text, one or several.');
export type QuestionKind = z.infer<typeof QuestionKind>;

export const Question = z.object({
  id: Id,
  text: z.string(),
  kind: QuestionKind,
  choices: z.array(z.string()),
  required: z.boolean(),
});
export type Question = z.infer<typeof Question>;

export const NewQuestion = z
  .object({
    id: Id.optional(),
    text: text(1, QUESTION_TEXT_LIMIT),
    kind: QuestionKind,
    choices: z
      .array(text(0, TITLE_LIMIT))
      .max(QUESTION_CHOICE_LIMIT, `Offer at most ${QUESTION_CHOICE_LIMIT} choices.`)
      .default([]),
    required: z.boolean().default(false),
  })
  .overwrite((question) => ({
    ...question,
    choices: question.kind === 'text' ? [] : question.choices.filter(Boolean),
  }))
  .refine(({ kind, choices }) => kind === 'text' || choices.length > 0, {
    path: ['choices'],
    error: 'Offer at least one choice.',
  })
  .refine(({ choices }) => new Set(choices.map(fold)).size === choices.length, {
    path: ['choices'],
    error: 'Two of the choices are the same.',
  });
export type NewQuestion = z.infer<typeof NewQuestion>;

/** By the id of their question: a text or a choice, or a list where several can be chosen. */
export const Answers = z.record(z.string(), z.union([z.string(), z.array(z.string())]));
export type Answers = z.infer<typeof Answers>;

const GivenAnswer = z.union(
  [text(0, ANSWER_LIMIT), z.array(text(1, TITLE_LIMIT)).max(QUESTION_CHOICE_LIMIT)],
  'Give a text, or a list of choices.',
);

export const SignupAnswers = z.object({
  answers: z.record(Id, GivenAnswer.default('')).default({}),
});
export type SignupAnswers = z.infer<typeof SignupAnswers>;

export const AnswerTotal = z.object({
  /** The question's. */
  id: Id,
  answeredCount: z.int(),
  /** For each of its choices. */
  counts: z.array(z.int()),
});
export type AnswerTotal = z.infer<typeof AnswerTotal>;

/** An answer of any kind as a list, which is empty if there is none. */
export function partsOf(answer: Answers[string] = []): string[] {
  return (Array.isArray(answer) ? answer : [answer]).filter(Boolean);
}

function errorOf({ kind, choices, required }: Question, parts: string[]): string | undefined {
  if (parts.length === 0) return required ? 'Answer this question.' : undefined;
  if (kind !== 'several' && parts.length > 1) return 'Give only one answer.';
  const isOffered = kind === 'text' || parts.every((part) => choices.includes(part));
  return isOffered ? undefined : 'Choose from what is offered.';
}

/** Answers to a question that has just been removed are passed over. */
export function answerErrors(questions: Question[], answers: Answers): FieldErrors {
  const errors = questions.flatMap((question) => {
    const error = errorOf(question, partsOf(answers[question.id]));
    return error ? [[`answers.${question.id}`, error] as const] : [];
  });
  return Object.fromEntries(errors);
}

/** As much of some answers as these questions can hold, each in the form of its kind. */
export function fittingAnswers(questions: Question[], answers: Answers): Answers {
  const fitting = questions.flatMap(({ id, kind, choices }): [string, Answers[string]][] => {
    const given = partsOf(answers[id]);
    const parts = kind === 'text' ? given : choices.filter((choice) => given.includes(choice));
    if (parts.length === 0 || (kind === 'one' && parts.length > 1)) return [];
    return [[id, kind === 'several' ? parts : parts.join(', ')]];
  });
  return Object.fromEntries(fitting);
}

export function losesAnswers(questions: Question[], answers: Answers): boolean {
  const kept = fittingAnswers(questions, answers);
  const lengthOf = (answer: Answers[string] | undefined): number =>
    partsOf(answer).reduce((sum, part) => sum + part.length, 0);
  return Object.entries(answers).some(([id, answer]) => lengthOf(kept[id]) < lengthOf(answer));
}

/** Someone who was enrolled has not seen the questions yet, and has no answers at all. */
export function hasOpenQuestions(questions: Question[], answers: Answers | null): boolean {
  if (!answers) return questions.length > 0;
  return questions.some(({ id, required }) => required && !(id in answers));
}

export function totalsOf(questions: Question[], everyones: Answers[]): AnswerTotal[] {
  return questions.map(({ id, choices }) => {
    const given = everyones
      .map((answers) => partsOf(answers[id]))
      .filter((parts) => parts.length > 0);
    const counts = choices.map((choice) => given.filter((parts) => parts.includes(choice)).length);
    return { id, answeredCount: given.length, counts };
  });
}
