import type {IconName} from '../../components/Icon';
import type {Membership} from '../../services/memberships';
import type {Tone} from '../../theme/tones';

export const statusStyles: Record<
  Membership['status'],
  {icon: IconName; tone: Tone}
> = {
  pending: {icon: 'timer', tone: 'info'},
  active: {icon: 'checkCircle', tone: 'success'},
  suspended: {icon: 'pauseCircle', tone: 'warning'},
  ended: {icon: 'medal', tone: 'neutral'},
};
