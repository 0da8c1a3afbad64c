export { MOUNT as pose } from '../positions/mount';
