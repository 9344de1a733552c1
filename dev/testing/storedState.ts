import type {Session} from '../../src/store/sessionStore';

interface StoredItem {
  name: string;
  value: string;
}

/** What AsyncStorage holds once a club has been picked. */
export function createClubItem(clubId: string): StoredItem {
  return {
    name: 'pennant.club',
    value: JSON.stringify({state: {clubId}, version: 0}),
  };
}

/** What the credential store holds after a sign-in. */
export function createSessionItem(session: Session): StoredItem {
  return {name: 'pennant.session', value: JSON.stringify(session)};
}
