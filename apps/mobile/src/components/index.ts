// By name, since `export *` would run every one of these modules at the start.
export { Icon, type IconName } from './basics/Icon';
export { Input, type InputProps } from './basics/Input';
export {
  isSafeLink,
  LinkedText,
  linkStyles,
  OutsideLink,
  TextLinkSlot,
  type TextLinkProps,
} from './basics/LinkedText';
export { Mark } from './basics/Mark';
export { MarkedText } from './basics/MarkedText';
export { Picture } from './basics/Picture';
export { Row, Stack } from './basics/Stack';
export { Tappable, Waiting, type ActionProps } from './basics/Tappable';
export { Text } from './basics/Text';
export { Button, type ButtonProps } from './controls/Button';
export { Chip } from './controls/Chip';
export { Choice, type Option } from './controls/Choice';
export { FloatingAdd, PlaceAdd, type AddAction } from './controls/FloatingAdd';
export { IconButton } from './controls/IconButton';
export { FilterToggle, SearchBox } from './controls/SearchBox';
export { Segments } from './controls/Segments';
export { Avatar, AvatarRow, nameOf } from './display/Avatar';
export { Banner } from './display/Banner';
export { Fact } from './display/Fact';
export { FactTile, FactTiles } from './display/FactTiles';
export { Pill } from './display/Pill';
export { ProgressBar } from './display/ProgressBar';
export { Card } from './layout/Card';
export { isGone, Loaded, NotLoaded, Spinner, type LoadedProps } from './layout/Loaded';
export { NothingHere } from './layout/NothingHere';
export { Page } from './layout/Page';
export { Reveal, Scroller } from './layout/Scroller';
export { Section } from './layout/Section';
export { createSlot } from './layout/slots';
export { ListCell } from './lists/ListCell';
export { ListRow, PersonRow, RowAvatar } from './lists/ListRow';
export { OpenMark } from './lists/OpenMark';
export { OrderedCell } from './lists/OrderedCell';
export { PagedList } from './lists/PagedList';
export { ActionMenu, type MenuAction } from './overlays/ActionMenu';
export { Dialog, Sheet } from './overlays/Dialog';
export { FullScreen } from './overlays/FullScreen';
export { OptionSheet } from './overlays/OptionSheet';
export { OverlayHost } from './overlays/OverlayHost';
export { ask, confirmed, useQuestion } from './overlays/questions';
export { hideFailure, hideToast, showFailure, showSuccess, useToast } from './overlays/toasts';
