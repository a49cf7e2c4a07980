import { online } from '@/services/connectivity';
import { useSignal } from './useSignal';

export const useOnline = () => useSignal(online);
