import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ChipRow} from '../../components/ChipRow';
import {TabHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {useMembership} from '../../hooks/session/useMembership';
import type {SectionFilter} from '../../services/news';
import {MembershipRestriction} from '../membership/components/MembershipRestriction';
import {MarkAllReadLink} from './components/MarkAllReadLink';
import {NewsFeed} from './components/NewsFeed';

export function NewsScreen() {
  const {t} = useTranslation();
  const membership = useMembership();
  const [chosenFilter, setChosenFilter] = useState<SectionFilter>(null);

  if (membership.status === 'ended') {
    return (
      <Screen header={<TabHeader title={t('news.title')} />}>
        <ScrollContainer>
          <MembershipRestriction requirement={t('club.needsMembership.news')} />
        </ScrollContainer>
      </Screen>
    );
  }

  const sections = membership.status === 'active' ? membership.sections : [];
  const options = [
    {value: null, label: t('news.allPosts')},
    {value: 'club', label: t('news.clubWide')},
    ...sections.map(({id, name}) => ({value: id, label: name})),
  ];
  // The board may remove the member from the chosen section at any time.
  const filter = options.some(option => option.value === chosenFilter)
    ? chosenFilter
    : null;

  return (
    <Screen
      header={
        <TabHeader title={t('news.title')} action={<MarkAllReadLink />} />
      }>
      {sections.length > 0 && (
        <ChipRow
          accessibilityLabel={t('news.sectionFilter')}
          options={options}
          value={filter}
          onChange={setChosenFilter}
        />
      )}
      <NewsFeed
        key={filter}
        filter={filter}
        onClearFilter={() => setChosenFilter(null)}
      />
    </Screen>
  );
}
