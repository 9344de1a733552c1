import {useTranslation} from 'react-i18next';

import {Badge} from './Badge';

/** `sectionName` is null for a club-wide item. */
export function SectionBadge({sectionName}: {sectionName: string | null}) {
  const {t} = useTranslation();

  return sectionName === null ? (
    <Badge label={t('news.clubWide')} />
  ) : (
    <Badge tone="accent" label={sectionName} />
  );
}
