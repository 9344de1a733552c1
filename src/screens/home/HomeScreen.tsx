import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {useHomeQuery} from '../../hooks/home/useHomeQuery';
import {useMembership} from '../../hooks/session/useMembership';
import {ApplicationProgress} from './components/ApplicationProgress';
import {HomeHeader} from './components/HomeHeader';
import {HomeSkeleton} from './components/HomeSkeleton';
import {NextBookingCard} from './components/NextBookingCard';
import {NextEventSection} from './components/NextEventSection';
import {NextStepCard} from './components/NextStepCard';
import {OutstandingDuesCard} from './components/OutstandingDuesCard';
import {Shortcuts} from './components/Shortcuts';

export function HomeScreen() {
  const {status} = useMembership();
  const homeQuery = useHomeQuery();
  const home = homeQuery.data;

  if (!home) {
    return (
      <Screen header={<HomeHeader />}>
        <QueryFallback query={homeQuery} skeleton={<HomeSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen header={<HomeHeader />}>
      <ScrollContainer onRefresh={homeQuery.refetch}>
        {home.next_booking && <NextBookingCard booking={home.next_booking} />}
        {(status !== 'active' || !home.next_booking) && <NextStepCard />}
        {home.outstanding_dues && (
          <OutstandingDuesCard dues={home.outstanding_dues} />
        )}
        {status === 'pending' && <ApplicationProgress />}
        <Shortcuts home={home} />
        <NextEventSection event={home.next_event} />
      </ScrollContainer>
    </Screen>
  );
}
