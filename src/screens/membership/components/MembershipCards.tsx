import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {HeroCard} from '../../../components/Card';
import {ClubCrest} from '../../../components/ClubCrest';
import {IconCircle} from '../../../components/IconCircle';
import {Text} from '../../../components/Text';
import {formatFullName} from '../../../formatters/names';
import {useClub} from '../../../hooks/session/useClub';
import type {Membership} from '../../../services/memberships';
import {brandColors} from '../../../theme/colors';
import {statusStyles} from '../statusStyles';
import {useValidity} from '../useValidity';
import {StatusBadge} from './StatusBadge';

const MAX_TITLE_LENGTH = 24;
const COMPACT_CODE_SIZE = 72;
const FULL_CODE_SIZE = 216;
// A scanner needs four empty modules around the 21 of a short number's code.
const QUIET_ZONE_RATIO = 4 / 21;

interface CardProps {
  membership: Membership;
}

function NumberCode({number, size}: {number: string; size: number}) {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('profile.card.code', {number})}
      className="overflow-hidden rounded-2xl">
      <QRCode
        value={number}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={brandColors.black}
        backgroundColor={brandColors.white}
      />
    </View>
  );
}

function CardHeading({membership}: CardProps) {
  const club = useClub();

  return (
    <View className="flex-row items-center gap-2.5">
      <ClubCrest name={club.name} logoUrl={club.logo_url} size={34} />
      <Text variant="label" numberOfLines={2} className="flex-1">
        {club.name}
      </Text>
      <StatusBadge status={membership.status} activeTone="solid" />
    </View>
  );
}

function CardField({label, value}: {label: string; value: string}) {
  return (
    <View className="max-w-full">
      <Text variant="caption">{label}</Text>
      <Text weight="semibold">{value}</Text>
    </View>
  );
}

function CardDetails({membership}: CardProps) {
  const {t} = useTranslation();
  const validity = useValidity(membership);
  const name = formatFullName(membership);

  return (
    <View className="shrink gap-2">
      <Text variant={name.length > MAX_TITLE_LENGTH ? 'subheading' : 'title'}>
        {name}
      </Text>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {membership.number !== null && (
          <CardField
            label={t('profile.card.number')}
            value={membership.number}
          />
        )}
        <CardField
          label={t('profile.card.plan')}
          value={membership.plan.name}
        />
        {validity && <CardField {...validity} />}
      </View>
    </View>
  );
}

export function CompactCard({
  membership,
  onPress,
}: CardProps & {onPress: () => void}) {
  const {t} = useTranslation();

  return (
    <HeroCard
      className="gap-5"
      accessibilityLabel={t('profile.card.open', {
        status: t(`profile.status.${membership.status}`),
      })}
      onPress={onPress}>
      <CardHeading membership={membership} />
      <View className="flex-row items-end justify-between gap-2">
        <CardDetails membership={membership} />
        {membership.number !== null && (
          <NumberCode number={membership.number} size={COMPACT_CODE_SIZE} />
        )}
      </View>
    </HeroCard>
  );
}

export function FullCard({membership}: CardProps) {
  const {t} = useTranslation();

  return (
    <HeroCard className="gap-6">
      <CardHeading membership={membership} />
      <View className="aspect-square max-h-96 w-full items-center justify-center gap-4">
        {membership.number === null ? (
          <>
            <IconCircle
              {...statusStyles[membership.status]}
              size="large"
              variant="Bulk"
            />
            <Text className="text-center">{t('profile.card.noNumber')}</Text>
          </>
        ) : (
          <NumberCode number={membership.number} size={FULL_CODE_SIZE} />
        )}
      </View>
      <CardDetails membership={membership} />
    </HeroCard>
  );
}
