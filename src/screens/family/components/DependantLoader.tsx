import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {QueryFallback} from '../../../components/QueryFallback';
import {useDependantsQuery} from '../../../hooks/family/useDependants';
import type {Dependant} from '../../../services/family';

interface DependantLoaderProps {
  personId: string;
  children: (dependant: Dependant) => ReactNode;
}

/** A live update can take the person out of the family while their screen is open. */
export function DependantLoader({personId, children}: DependantLoaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dependantsQuery = useDependantsQuery();

  if (dependantsQuery.data === undefined) {
    return <QueryFallback query={dependantsQuery} />;
  }
  const dependant = dependantsQuery.data.find(({id}) => id === personId);
  if (dependant === undefined) {
    return (
      <EmptyState
        icon="people"
        tone="neutral"
        title={t('profile.dependant.missingTitle')}
        message={t('profile.dependant.missingMessage')}
        action={{
          label: t('profile.dependant.backToFamily'),
          onPress: () => navigation.dispatch(StackActions.popTo('Family')),
        }}
      />
    );
  }
  return children(dependant);
}
