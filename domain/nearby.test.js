import { expect, test } from 'vitest';
import { openTicketsNear } from './nearby.js';

const PIN = { lat: 39.5, lng: -98.35 };
const METRES_PER_DEGREE = 111_195;

const north = (metres, status) => ({
  id: `${status} ${metres}`,
  status,
  ...PIN,
  lat: PIN.lat + metres / METRES_PER_DEGREE,
});

test('only open tickets within 10 m are near a pin, and the nearest comes first', () => {
  const closed = ['draft', 'accepted', 'cancelled'].map((status) => north(1, status));
  const tickets = [north(10.1, 'sent'), north(9.9, 'sent'), north(-2, 'completed'), ...closed];
  expect(openTicketsNear(PIN, tickets).map(({ ticket }) => ticket.id)).toEqual(['completed -2', 'sent 9.9']);
});
