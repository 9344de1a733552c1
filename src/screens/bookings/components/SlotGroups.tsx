import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useBookablePersonsQuery} from '../../../hooks/bookings/useBookingQueries';
import type {Slot} from '../../../services/bookings';
import {joinClasses} from '../../../theme/joinClasses';
import {type DayPart, getDayPart, getSlotStatus} from '../slots';
import {useBookingText} from '../useBookingText';
import {SlotTile} from './SlotTile';

const TWO_COLUMN_FONT_SCALE = 1.3;

const DAY_PARTS: {name: DayPart; icon: IconName}[] = [
  {name: 'morning', icon: 'sunrise'},
  {name: 'afternoon', icon: 'sun'},
  {name: 'evening', icon: 'moon'},
];

interface SlotGroupsProps {
  slots: Slot[];
  onPress: (slot: Slot) => void;
}

/** The slots by part of the day. A part that has wholly passed is left out. */
export function SlotGroups({slots, onPress}: SlotGroupsProps) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {formatPerson} = useBookingText();
  const persons = useBookablePersonsQuery().data?.items;
  const columnClass =
    fontScale >= TWO_COLUMN_FONT_SCALE ? 'w-[49.9%]' : 'w-[33.3%]';

  const findPlayerName = (slot: Slot) => {
    const person = persons?.find(({person_id}) => person_id === slot.person_id);
    return person && formatPerson(person);
  };

  return DAY_PARTS.map(({name, icon}) => {
    const groupSlots = slots.filter(slot => getDayPart(slot) === name);
    if (groupSlots.every(slot => getSlotStatus(slot) === 'past')) {
      return null;
    }
    return (
      <View key={name} className="gap-2">
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={18} tone="secondary" />
          <Text role="heading" variant="label" tone="secondary">
            {t(`bookings.dayParts.${name}`)}
          </Text>
        </View>
        <View className="-m-1 flex-row flex-wrap">
          {groupSlots.map(slot => (
            <View key={slot.start} className={joinClasses('p-1', columnClass)}>
              <SlotTile
                slot={slot}
                playerName={findPlayerName(slot)}
                onPress={onPress}
              />
            </View>
          ))}
        </View>
      </View>
    );
  });
}
