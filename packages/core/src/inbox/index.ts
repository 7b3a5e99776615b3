export * from './contracts';
export * from './noticeTitle';
export * from './wording';
