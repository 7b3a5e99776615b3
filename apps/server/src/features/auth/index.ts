export { assertUnderLimit, countAttempt, type AttemptLimit } from './attempts';
export { authRoutes } from './routes';
export { endSessions, extendSession, startSession } from './sessions';
export { accounts, sessions } from './tables';
