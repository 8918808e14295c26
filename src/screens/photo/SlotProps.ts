import type {Session} from '../../types/records';
import type {Navigation} from '../../types/routes';

export interface SlotProps {
  navigation: Navigation;
  session: Session;
  index: number;
}
