import {ClubCrest} from '../../../components/ClubCrest';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import type {ClubSummary} from '../../../services/clubs';

interface ClubCardProps {
  club: ClubSummary;
  subtitle?: string;
  onSelect: (clubId: string) => void;
}

export function ClubCard({
  club,
  subtitle = club.city,
  onSelect,
}: ClubCardProps) {
  return (
    <ListGroup>
      <ListRow
        title={club.name}
        subtitle={subtitle}
        leading={<ClubCrest name={club.name} logoUrl={club.logo_url} />}
        onPress={() => onSelect(club.id)}
      />
    </ListGroup>
  );
}
