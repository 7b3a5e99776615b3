export { ArticleBody } from './components/ArticleBody';
export { useConfirmArticle, useWithdrawConfirmation } from './hooks/articles';
