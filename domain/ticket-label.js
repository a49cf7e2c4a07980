/** The server gives the number on the first sync. */
export const ticketLabel = ({ number }) => (number ? `#${number}` : 'Draft');
