import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {TabHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useMembership} from '../../hooks/session/useMembership';
import type {TabParamList} from '../../navigation/types';
import {CalendarView} from './components/CalendarView';
import {ClubRestriction} from './components/ClubRestriction';
import {DocumentList} from './components/DocumentList';
import {EventList} from './components/EventList';

const VIEW_NAMES = ['events', 'calendar', 'documents'] as const;

const viewComponents = {
  events: EventList,
  calendar: CalendarView,
  documents: DocumentList,
};

export function ClubScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Club'>) {
  const {t} = useTranslation();
  const {status} = useMembership();
  const viewName = route.params?.view ?? 'events';
  const SelectedView = viewComponents[viewName];
  const isRestricted =
    status === 'ended' || (status === 'pending' && viewName !== 'documents');

  return (
    <Screen header={<TabHeader title={t('club.title')} />}>
      {status !== 'ended' && (
        <SegmentedControl
          className="mx-5 mb-3.5"
          accessibilityLabel={t('club.title')}
          options={VIEW_NAMES.map(name => ({
            value: name,
            label: t(`club.${name}.title`),
          }))}
          value={viewName}
          onChange={view => navigation.setParams({view})}
        />
      )}
      {isRestricted ? <ClubRestriction /> : <SelectedView />}
    </Screen>
  );
}
