// The browser's own randomUUID is absent on plain HTTP.
export { v4 as newId } from 'uuid';
