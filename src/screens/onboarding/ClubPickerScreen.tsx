import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconCircle} from '../../components/IconCircle';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {ScreenIntro} from '../../components/ScreenIntro';
import {Text} from '../../components/Text';
import {MIN_QUERY_LENGTH} from '../../hooks/onboarding/useClubSearch';
import type {RootScreenProps} from '../../navigation/types';
import {selectClub} from '../../store/clubStore';
import {ClubSearchList} from './components/ClubSearchList';

const FEATURES = [
  {name: 'bookings', icon: 'calendarAdd', tone: 'accent'},
  {name: 'fees', icon: 'wallet', tone: 'warning'},
  {name: 'news', icon: 'news', tone: 'info'},
] as const;

function FeatureOverview() {
  const {t} = useTranslation();

  return (
    <View className="gap-6">
      <Text tone="secondary">
        {t('onboarding.clubPicker.hint', {count: MIN_QUERY_LENGTH})}
      </Text>
      <ListGroup>
        {FEATURES.map(({name, icon, tone}) => (
          <ListRow
            key={name}
            leading={<IconCircle icon={icon} tone={tone} />}
            title={t(`onboarding.features.${name}.title`)}
            subtitle={t(`onboarding.features.${name}.message`)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

export function ClubPickerScreen({navigation}: RootScreenProps<'ClubPicker'>) {
  const {t} = useTranslation();

  const openSignIn = (clubId: string) => {
    selectClub(clubId);
    navigation.navigate('SignIn');
  };

  return (
    <Screen>
      <ClubSearchList
        header={
          <View className="gap-7 pt-5">
            <Logo />
            <ScreenIntro
              title={t('onboarding.clubPicker.title')}
              message={t('onboarding.clubPicker.message')}
            />
          </View>
        }
        idleContent={<FeatureOverview />}
        onSelect={openSignIn}
      />
    </Screen>
  );
}
