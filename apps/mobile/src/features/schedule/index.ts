export { ClashWarning } from './components/ClashWarning';
export { RepeatFields } from './components/RepeatFields';
export { RoomField } from './components/RoomField';
export { SpanFields } from './components/SpanFields';
export { DescriptionField, LocationField, TitleField } from './components/TextFields';
export { WhenTile } from './components/WhenTile';
export { clashesKey } from './hooks/clashes';
export { useParticipate, useTickItem } from './hooks/items';
export { describeRepeat } from './repeatWording';
