import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ClubCrest} from '../../../components/ClubCrest';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useClockValue} from '../../../hooks/app/useClockValue';
import {useClub} from '../../../hooks/session/useClub';
import {useMembership} from '../../../hooks/session/useMembership';
import {MAX_BAR_FONT_SCALE} from '../../../theme/metrics';
import {getDayPeriod} from '../dayPeriod';

export function HomeHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const club = useClub();
  const membership = useMembership();
  const dayPeriod = useClockValue(getDayPeriod);

  return (
    <View className="mb-3.5 mt-2 flex-row items-center gap-3 px-5">
      <ClubCrest name={club.name} logoUrl={club.logo_url} size={44} />
      <View className="flex-1">
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {club.name}
        </Text>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(`home.greetings.${dayPeriod}`, {name: membership.first_name})}
        </Text>
      </View>
      <IconButton
        icon="membershipCard"
        label={t('home.showCard')}
        onPress={() => navigation.navigate('MembershipCard')}
      />
    </View>
  );
}
