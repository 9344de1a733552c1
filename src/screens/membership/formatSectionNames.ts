import type {TFunction} from 'i18next';

export function formatSectionNames(
  sections: {name: string}[],
  t: TFunction,
): string {
  return (
    sections.map(section => section.name).join(', ') ||
    t('profile.membership.noSection')
  );
}
