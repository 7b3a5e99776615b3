export { ClashWarning } from './components/ClashWarning';
export { DescriptionField, LocationField, TitleField } from './components/EventFields';
export { SpanFields } from './components/SpanFields';
export { WhenTile } from './components/WhenTile';
export { useTickItem } from './hooks/items';
