import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Segments } from '@/components';
import { TabScreen } from '@/components/screen';
import type { TabRoutes } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { layout, space } from '@/theme';

import { BoardList } from '../components/BoardList';
import { MyTasks } from '../components/MyTasks';

const VIEWS = ['boards', 'tasks'] as const;

function ImportButton(): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="download-outline"
      color="text"
      label={t('import')}
      onPress={() => navigation.navigate('ImportBoard')}
    />
  );
}

export function BoardsScreen(): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Boards'>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Boards'>>();
  const given = params?.view === 'given';
  const view = given || params?.view === 'tasks' ? 'tasks' : 'boards';
  const showGiven = (isOn: boolean): void =>
    navigation.setParams({ view: isOn ? 'given' : 'tasks' });
  return (
    <TabScreen title={t('common:tabs.Boards')} actions={<ImportButton />}>
      <View style={[layout.readable, layout.gutter, styles.views]}>
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
        />
      </View>
      {view === 'boards' ? <BoardList /> : <MyTasks given={given} onShowGiven={showGiven} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ views: { paddingBottom: space.medium - space.tiny } });
