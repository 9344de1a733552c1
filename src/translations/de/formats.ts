import type {formats as english} from '../en/formats';
import type {Translation} from '../types';

export const formats: Translation<typeof english> = {
  today: 'Heute',
  tomorrow: 'Morgen',
  yesterday: 'Gestern',
  justNow: 'Gerade eben',
  minutesAgo_one: 'vor {{count}} Minute',
  minutesAgo_other: 'vor {{count}} Minuten',
  hoursAgo_one: 'vor {{count}} Stunde',
  hoursAgo_other: 'vor {{count}} Stunden',
};
