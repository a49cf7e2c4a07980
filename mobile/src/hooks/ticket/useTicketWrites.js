import { usePersonalData } from '@/contexts/PersonalDataContext';

/** { create, edit, move, comment }: see services/outbox/writes.js. */
export const useTicketWrites = () => usePersonalData().writes;
