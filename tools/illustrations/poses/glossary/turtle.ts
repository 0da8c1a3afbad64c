import { swapRoles } from '../../pose';
import { TURTLE } from '../positions/turtle';

export const pose = swapRoles(TURTLE);
