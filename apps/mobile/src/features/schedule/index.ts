export { DescriptionField, LocationField, TitleField } from './components/EventFields';
export { SpanFields } from './components/SpanFields';
export { useClashes } from './hooks/clashes';
export { useTickItem } from './hooks/items';
