import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabRoutes } from '@core/routes';
import { Screen, SegmentedControl, TabHeader } from '@presentation/components';
import { GroupsPanel } from '../groups/GroupsPanel';
import { MemberDirectory } from '../members/MemberDirectory';

const PANELS = ['directory', 'groups'] as const;

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Community'>>();
  const panel = useRoute<RouteProp<TabRoutes, 'Community'>>().params?.panel ?? 'directory';
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Community')}>
          <SegmentedControl
            choices={PANELS.map(value => ({ value, label: t(`members.panels.${value}`) }))}
            value={panel}
            onChange={value => navigation.setParams({ panel: value })}
          />
        </TabHeader>
      }
    >
      {panel === 'groups' ? <GroupsPanel /> : <MemberDirectory status="active" />}
    </Screen>
  );
}
