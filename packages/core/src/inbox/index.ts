export * from './contracts';
export * from './needs';
export * from './noticeTitle';
export * from './wording';
