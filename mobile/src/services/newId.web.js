// expo-crypto calls crypto.randomUUID, which a page served over plain http lacks.
export { v4 as newId } from 'uuid';
