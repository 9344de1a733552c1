import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {BackHeader, SectionLabel} from '../../components/Header';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Skeleton, SkeletonBlock, SkeletonCard} from '../../components/Skeleton';
import {VirtualList} from '../../components/VirtualList';
import {getPaginationProps} from '../../hooks/app/pagination';
import {
  useBookingPaymentsQuery,
  useDuesQuery,
} from '../../hooks/payments/usePaymentQueries';
import {HistoryRow} from './components/HistoryRow';
import {UnpaidDues} from './components/UnpaidDues';
import {createDueEntry, createPaymentEntry, isSettled} from './historyEntries';

type HistoryKind = 'dues' | 'bookings';

function FeesSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[100px] rounded-3xl" />
      <SkeletonCard />
      <SkeletonCard />
    </Skeleton>
  );
}

function FeeList() {
  const {t} = useTranslation();
  const duesQuery = useDuesQuery();
  const paymentsQuery = useBookingPaymentsQuery();
  const [selectedKind, setSelectedKind] = useState<HistoryKind>('dues');

  if (duesQuery.data === undefined) {
    return <QueryFallback query={duesQuery} skeleton={<FeesSkeleton />} />;
  }

  const [firstPage] = duesQuery.data.pages;
  const unpaidDues = firstPage.items.filter(due => !isSettled(due));
  const settledDues = duesQuery.data.pages.flatMap(page =>
    page.items.filter(isSettled),
  );
  const payments = paymentsQuery.data?.pages.flatMap(page => page.items) ?? [];

  const showsDues = selectedKind === 'dues' && settledDues.length > 0;
  const historyQuery = showsDues ? duesQuery : paymentsQuery;
  const entries = showsDues
    ? settledDues.map(createDueEntry)
    : payments.map(createPaymentEntry);

  return (
    <VirtualList
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({item, index}) => (
        <HistoryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View className="gap-3.5 pb-3.5">
          <UnpaidDues
            dues={unpaidDues}
            outstandingCents={firstPage.outstanding_cents}
            currency={firstPage.currency}
          />
          {entries.length > 0 && (
            <SectionLabel title={t('payments.history.title')} />
          )}
          {settledDues.length > 0 && payments.length > 0 && (
            <SegmentedControl
              accessibilityLabel={t('payments.history.title')}
              options={[
                {value: 'dues', label: t('payments.history.dues')},
                {value: 'bookings', label: t('payments.history.bookings')},
              ]}
              value={selectedKind}
              onChange={setSelectedKind}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        unpaidDues.length === 0 ? (
          <EmptyState
            icon="receipt"
            title={t('payments.empty.title')}
            message={t('payments.empty.message')}
          />
        ) : null
      }
      onRefresh={() =>
        Promise.all([duesQuery.refetch(), paymentsQuery.refetch()])
      }
      {...getPaginationProps(historyQuery)}
    />
  );
}

export function FeesScreen() {
  const {t} = useTranslation();

  return (
    <Screen header={<BackHeader title={t('payments.title')} />}>
      <FeeList />
    </Screen>
  );
}
