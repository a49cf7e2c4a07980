import { showError } from '@/utils/toast';
import { describeError } from './errors';

export const showFailure = (error) => showError(describeError(error).message);
