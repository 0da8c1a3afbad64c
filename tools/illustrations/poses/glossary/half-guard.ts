export { HALF_GUARD as pose } from '../positions/half-guard';
