import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {ChipRow} from '../../../components/ChipRow';
import type {Membership} from '../../../services/memberships';
import {FullCard} from './MembershipCards';

interface CardPagerProps {
  memberships: Membership[];
  initialPersonId: string;
}

/** One card a page. The chips show the position, and replace the swipe for screen readers. */
export function CardPager({memberships, initialPersonId}: CardPagerProps) {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [visiblePersonId, setVisiblePersonId] = useState(initialPersonId);
  const personIds = memberships.map(membership => membership.person_id);
  const visibleIndex = Math.max(personIds.indexOf(visiblePersonId), 0);

  const showCard = (personId: string) => {
    setVisiblePersonId(personId);
    scrollRef.current?.scrollTo({
      x: personIds.indexOf(personId) * pageWidth,
      animated: false,
    });
  };

  return (
    <View className="-mx-5">
      {memberships.length > 1 && (
        <ChipRow
          accessibilityLabel={t('profile.family.title')}
          options={memberships.map(membership => ({
            value: membership.person_id,
            label: membership.first_name,
          }))}
          value={personIds[visibleIndex]}
          onChange={showCard}
        />
      )}
      <ScrollView
        ref={scrollRef}
        testID="card-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({nativeEvent}) => setPageWidth(nativeEvent.layout.width)}
        onContentSizeChange={() => showCard(personIds[visibleIndex])}
        onScroll={({nativeEvent}) =>
          setVisiblePersonId(
            personIds[Math.round(nativeEvent.contentOffset.x / pageWidth)] ??
              visiblePersonId,
          )
        }>
        {pageWidth > 0 &&
          memberships.map((membership, index) => (
            <View
              key={membership.id}
              aria-hidden={index !== visibleIndex}
              className="px-5"
              style={{width: pageWidth}}>
              <FullCard membership={membership} />
            </View>
          ))}
      </ScrollView>
    </View>
  );
}
