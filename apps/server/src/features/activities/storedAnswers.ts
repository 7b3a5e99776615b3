import type { Answers, Question } from '@office/core/activities';

/**
 * Several choices are stored as their places in the question. As text, those of 500 people could be
 * 30 MB, all of which a change to the questions has to rewrite.
 */
export type StoredAnswers = Record<string, string | number[]>;

function withEachChoice<From, To>(
  questions: Question[],
  answers: Record<string, string | From[]>,
  convert: (choice: From, choices: string[]) => To,
): Record<string, string | To[]> {
  const converted = questions.flatMap(({ id, choices }) => {
    const answer = answers[id];
    if (answer === undefined) return [];
    return [
      [id, Array.isArray(answer) ? answer.map((each) => convert(each, choices)) : answer] as const,
    ];
  });
  return Object.fromEntries(converted);
}

export function storedAnswers(questions: Question[], answers: Answers): StoredAnswers {
  return withEachChoice(questions, answers, (choice, choices) => choices.indexOf(choice));
}

export function answersFrom(questions: Question[], stored: StoredAnswers): Answers {
  return withEachChoice(questions, stored, (place, choices) => choices[place] ?? '');
}
