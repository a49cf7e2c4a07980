/** Where the server offers the web app. */
export const APP_PATH = 'app';

/** A path that opens Ticket Detail: after the server's address in a mail, after `jobsite:/` on a phone. */
export const ticketPath = (ticketId) => `/${APP_PATH}/tickets/${ticketId}`;

/** Where the API has a photo's bytes. */
export const photoPath = (photoId) => `/photos/${photoId}`;

export const thumbnailPath = (photoId) => `${photoPath(photoId)}/thumbnail`;
