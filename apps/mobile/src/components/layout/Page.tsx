import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export interface PageProps extends ViewProps {
  ref?: Ref<View>;
  shown: boolean;
}

/** A view that stays drawn while it is not shown, so that it shows at once. Give it a size. */
export function Page({ shown, style, ...view }: PageProps): ReactElement {
  return <View {...view} style={[style, !shown && styles.hidden]} />;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
