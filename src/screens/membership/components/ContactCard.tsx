import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useClub} from '../../../hooks/session/useClub';
import {useContactAction} from '../useContactAction';

export function ContactCard() {
  const {contact_email: email} = useClub();
  const {label, onPress} = useContactAction();

  return (
    <ListGroup>
      <ListRow
        icon="mail"
        title={label}
        subtitle={email}
        isSubtitleSingleLine
        onPress={onPress}
      />
    </ListGroup>
  );
}
