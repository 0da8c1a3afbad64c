export { BUTTERFLY_GUARD as pose } from '../positions/butterfly-guard';
