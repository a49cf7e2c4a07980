// Every text colour keeps a contrast of 4.5 on white, on `page` and on its own pale ground.
export const colors = {
  white: '#ffffff',
  ink: '#181818',
  page: '#f2f2f2',
  body: '#42424d',
  muted: '#596579',
  'muted-on-ink': '#b4bac4',
  line: '#e7e7e7',
  edge: '#8a8f98',
  tint: '#e9f0f8',
  link: '#1d4ed8',
  danger: '#b91c1c',
  'danger-pale': '#fee2e2',
  warning: '#854d0e',
  'warning-pale': '#fef3c7',
  success: '#166534',
  'success-pale': '#dcfce7',
};

/** `strong` fills a pin under white text, and is the text on a `pale` badge. */
export const statusColors = {
  draft: { strong: '#52525b', pale: '#e7e7e7' },
  sent: { strong: '#1e40af', pale: '#dbeafe' },
  in_progress: { strong: '#9a4a06', pale: '#fef3c7' },
  completed: { strong: '#6d28d9', pale: '#ede9fe' },
  accepted: { strong: '#166534', pale: '#dcfce7' },
  reopened: { strong: '#a3166d', pale: '#fce7f3' },
  declined: { strong: '#b91c1c', pale: '#fee2e2' },
  cancelled: { strong: '#5f6670', pale: '#f2f2f2' },
};
