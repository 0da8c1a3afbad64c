export { OPEN_GUARD as pose } from '../positions/open-guard';
