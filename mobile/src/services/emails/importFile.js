import { BODY_CUT, EMAIL_LIMITS, FILE_TOO_LARGE } from '@domain/inputs/email';
import { upload } from '../api';
import { requireConnection } from '../connectivity';
import { describeError, isPassing } from '../errors';

export const isUnderWay = ({ state }) => state === 'waiting' || state === 'sending';

/** Gives the file's result, and never rejects. 'interrupted' is worth another try; 'refused' is not. */
export async function importFile(projectId, { uri, name, size }, onProgress) {
  if (size > EMAIL_LIMITS.fileBytes) return { state: 'refused', message: FILE_TOO_LARGE };
  try {
    requireConnection('import emails');
    const email = await upload(
      `/projects/${projectId}/emails`,
      {},
      { uri, name, type: 'message/rfc822' },
      { onProgress },
    );
    return {
      state: email.duplicate ? 'duplicate' : 'imported',
      subject: email.subject,
      message: email.truncated ? BODY_CUT : null,
    };
  } catch (error) {
    return { state: isPassing(error) ? 'interrupted' : 'refused', message: describeError(error).message };
  }
}
