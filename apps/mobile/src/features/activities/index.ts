export { AnswersDialog } from './components/AnswersDialog';
export { useActivity } from './hooks/activities';
export { useGiveFeedback, useWithdrawFeedback } from './hooks/feedback';
