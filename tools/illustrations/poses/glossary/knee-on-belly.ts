export { KNEE_ON_BELLY as pose } from '../positions/knee-on-belly';
