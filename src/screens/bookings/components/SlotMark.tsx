import {View} from 'react-native';

import {joinClasses} from '../../../theme/joinClasses';
import type {SlotStatus} from '../slots';
import {Hatching} from './Hatching';

const markClasses: Record<SlotStatus, string> = {
  free: 'h-4 bg-accent',
  booked: 'h-1.5 bg-track',
  mine: 'h-4 bg-own',
  blocked: 'h-4',
  past: 'h-0.5 bg-divider',
  notOpen: 'h-4 border border-accent',
};

/** A slot's symbol in the availability bar and the legend. Each status has its own shape. */
export function SlotMark({status}: {status: SlotStatus}) {
  return (
    <View
      className={joinClasses(
        'flex-1 items-center justify-center overflow-hidden rounded-[5px]',
        markClasses[status],
      )}>
      {status === 'blocked' && <Hatching color="track" />}
      {status === 'mine' && <View className="h-1 w-1 rounded-full bg-on-own" />}
    </View>
  );
}
