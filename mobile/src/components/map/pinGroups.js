import Supercluster from 'supercluster';
import { isOpen, STATUSES } from '@domain/statuses';
import { pointAt, WORLD_PIXELS } from '@/utils/mercator';

// Pins just outside the view are drawn too, so that a short pan shows no gap.
const BEYOND_VIEW_PX = 80;

// Pins that are nearer than a gloved thumb is wide become one.
const THUMB_PX = 48;

// On a crowded job they stand up to half as far apart again, or they would hide the plan.
const CROWD = 1000;
const spacingFor = (count) => THUMB_PX * (1 + Math.min(count / CROWD, 1) / 2);

// A group keeps its statuses as bits, since supercluster copies properties shallowly.
const bitOf = (status) => 1 << STATUSES.indexOf(status);

export const isPressing = (ticket) => ticket.priority === 'urgent' && isOpen(ticket);

/** Quarter steps keep the groups still through a small pinch. */
export const groupingZoom = (zoom) => Math.floor(zoom * 4) / 4;

/** Groups the tickets whose pins would stand nearer than `spacingFor` at this zoom. Only that one level is built. */
export function groupPins(tickets, zoom) {
  const level = Math.max(0, Math.floor(zoom));
  const index = new Supercluster({
    minZoom: level,
    maxZoom: level,
    radius: spacingFor(tickets.length),
    extent: WORLD_PIXELS * 2 ** (zoom - level),
    // A group stands on its first ticket, not on its centre, which could lie under a neighbour's pin.
    map: (ticket) => ({
      first: ticket,
      statusBits: bitOf(ticket.status),
      pressing: isPressing(ticket),
      pending: Boolean(ticket.sync),
    }),
    reduce(group, { statusBits, pressing, pending }) {
      group.statusBits |= statusBits;
      group.pressing ||= pressing;
      group.pending ||= pending;
    },
  }).load(
    tickets.map((ticket) => ({
      properties: ticket,
      geometry: { type: 'Point', coordinates: [ticket.lng, ticket.lat] },
    })),
  );

  function pinOf({ properties }) {
    if (!properties.cluster) return { ticket: properties };
    const { first, statusBits, pressing, pending, point_count: count, cluster_id: id } = properties;
    const members = () => index.getLeaves(id, Infinity).map((leaf) => leaf.properties);
    const statuses = STATUSES.filter((status) => statusBits & bitOf(status));
    return { ticket: first, group: { count, statuses, pressing, pending, members } };
  }

  /** The pins to draw in a view, each as { ticket, group? }. */
  return function pinsIn(view) {
    const southWest = pointAt({ x: -BEYOND_VIEW_PX, y: view.height + BEYOND_VIEW_PX }, view);
    const northEast = pointAt({ x: view.width + BEYOND_VIEW_PX, y: -BEYOND_VIEW_PX }, view);
    return index.getClusters([southWest.lng, southWest.lat, northEast.lng, northEast.lat], level).map(pinOf);
  };
}
