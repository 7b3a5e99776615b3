export { changeAddress, requestAddressChange } from './addressChange';
export { canonicalAddress } from './addresses';
export { assertUnderLimit, countAttempt, type AttemptLimit } from './attempts';
export { clearExpired } from './expiry';
export { assertAllowedAddress, isAllowedAddress } from './policy';
export { assertNotRemoved, shutOut } from './removal';
export { authRoutes } from './routes';
export { endSessions, extendSession, isDueForExtension, startSession } from './sessions';
export { accounts, sessions } from './tables';
