export * from './LoadedScreen';
export * from './OnboardingScreen';
export * from './Screen';
export * from './Scroll';
export * from './scrollToView';
