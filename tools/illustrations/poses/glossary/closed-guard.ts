export { CLOSED_GUARD as pose } from '../positions/closed-guard';
