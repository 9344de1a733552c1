import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SectionLabel} from '../../../components/Header';
import {ListGroup} from '../../../components/ListGroup';
import {OptionRow} from '../../../components/OptionRow';
import {useClub} from '../../../hooks/session/useClub';

interface SectionOptionsProps {
  sectionIds: string[];
  onChange: (sectionIds: string[]) => void;
}

export function SectionOptions({sectionIds, onChange}: SectionOptionsProps) {
  const {t} = useTranslation();
  const {sections} = useClub();

  if (sections.length === 0) {
    return null;
  }

  const toggleSection = (sectionId: string) =>
    onChange(
      sectionIds.includes(sectionId)
        ? sectionIds.filter(id => id !== sectionId)
        : [...sectionIds, sectionId],
    );

  return (
    <View className="gap-3.5">
      <SectionLabel title={t('onboarding.application.sections')} />
      <ListGroup>
        {sections.map(section => (
          <OptionRow
            key={section.id}
            role="checkbox"
            title={section.name}
            isSelected={sectionIds.includes(section.id)}
            onPress={() => toggleSection(section.id)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
