import { APP_PATH } from '@domain/links';

export const forgetLink = () => history.replaceState(null, '', `/${APP_PATH}/`);
