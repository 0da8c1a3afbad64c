export { SIDE_CONTROL as pose } from '../positions/side-control';
