export { ClashWarning } from './components/ClashWarning';
export { SpanFields } from './components/SpanFields';
export { DescriptionField, LocationField, TitleField } from './components/TextFields';
export { WhenTile } from './components/WhenTile';
export { useTickItem } from './hooks/items';
