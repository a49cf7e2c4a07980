import { createContext, useContext } from 'react';

export const PersonalDataContext = createContext(null);

/** The signed-in person's cache, outbox and alerts: see services/personalData.js. */
export const usePersonalData = () => useContext(PersonalDataContext);
