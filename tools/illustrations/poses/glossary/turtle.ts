export { TURTLE as pose } from '../positions/turtle';
