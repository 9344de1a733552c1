import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../../components/Avatar';
import {HeroCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {formatFullName} from '../../../formatters/names';
import {useClub} from '../../../hooks/session/useClub';
import {useMembership} from '../../../hooks/session/useMembership';
import type {Dependant} from '../../../services/family';

export function FamilyCard({dependants}: {dependants: Dependant[]}) {
  const {t} = useTranslation();
  const club = useClub();
  const people = [useMembership(), ...dependants];

  return (
    <HeroCard className="gap-4">
      <View className="flex-row flex-wrap gap-2">
        {people.map(person => (
          <Avatar
            key={person.id}
            variant="solid"
            name={formatFullName(person)}
          />
        ))}
      </View>
      <View className="gap-0.5">
        <Text variant="title">
          {t('profile.family.size', {count: people.length})}
        </Text>
        <Text>{club.name}</Text>
      </View>
    </HeroCard>
  );
}
