// One module, since the web build loads whatever two on-demand modules share before the first screen.
export { ChangedPassages } from './ChangedPassages';
export { FormattedText } from './FormattedText';
