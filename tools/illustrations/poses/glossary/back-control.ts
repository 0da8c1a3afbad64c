export { BACK_CONTROL as pose } from '../positions/back-control';
