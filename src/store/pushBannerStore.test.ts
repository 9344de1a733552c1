import {createPushMessage} from '../../dev/api/notificationFixtures';
import {
  clearPushBanners,
  showPushBanner,
  usePushBannerStore,
} from './pushBannerStore';

afterEach(clearPushBanners);

function listQueuedIds() {
  return usePushBannerStore.getState().messages.map(({id}) => id);
}

test('a message replaces a queued one about the same booking', () => {
  showPushBanner(createPushMessage({id: 'confirmed', refId: 'booking-1'}));

  showPushBanner(createPushMessage({id: 'cancelled', refId: 'booking-1'}));

  expect(listQueuedIds()).toEqual(['cancelled']);
});

test('messages about different bookings stay queued', () => {
  showPushBanner(createPushMessage({id: 'first', refId: 'booking-1'}));

  showPushBanner(createPushMessage({id: 'second', refId: 'booking-2'}));

  expect(listQueuedIds()).toEqual(['first', 'second']);
});

test('messages about the same event stay queued', () => {
  showPushBanner(
    createPushMessage({id: 'first', kind: 'event', refId: 'event-1'}),
  );

  showPushBanner(
    createPushMessage({id: 'second', kind: 'event', refId: 'event-1'}),
  );

  expect(listQueuedIds()).toEqual(['first', 'second']);
});

test('alerts for different slots of one resource stay queued', () => {
  showPushBanner(
    createPushMessage({
      id: 'first',
      refId: 'court-1',
      slotStart: '2027-05-15T10:00:00+02:00',
    }),
  );

  showPushBanner(
    createPushMessage({
      id: 'second',
      refId: 'court-1',
      slotStart: '2027-05-15T11:00:00+02:00',
    }),
  );

  expect(listQueuedIds()).toEqual(['first', 'second']);
});
