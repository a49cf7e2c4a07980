import { memo, useCallback, useMemo, useRef } from 'react';
import { STATUS_LABELS } from '@domain/statuses';
import { ticketLabel } from '@domain/ticket-label';
import { colors, statusColors } from '@/styles/colors';
import { statusIcons } from '@/styles/status';
import { counted } from '@/utils/counted';
import { PIN_SHAPE } from './mapLook';
import MapMarker from './MapMarker';
import PinFace from './PinFace';
import { groupingZoom, groupPins, isPressing } from './pinGroups';

const SYNC_LABELS = { pending: 'Pending sync', refused: 'Not sent' };

const listed = (...parts) => parts.filter(Boolean).join(', ');

const ticketLook = (ticket) => ({
  label: listed(
    `${ticketLabel(ticket)} ${ticket.title}`,
    STATUS_LABELS[ticket.status],
    isPressing(ticket) && 'Urgent',
    SYNC_LABELS[ticket.sync],
  ),
  fill: statusColors[ticket.status].strong,
  color: colors.white,
  icon: statusIcons[ticket.status],
  text: ticket.number ? String(ticket.number) : '',
  pressing: isPressing(ticket),
  sync: ticket.sync,
});

// A group is hollow, with a band in the colours of its tickets.
const groupLook = ({ count, statuses, pressing, pending }) => ({
  label: listed(
    `${counted(count, 'ticket')} here`,
    ...statuses.map((status) => STATUS_LABELS[status].toLowerCase()),
    pressing && 'some urgent',
    pending && 'some pending sync',
  ),
  fill: colors.white,
  color: colors.ink,
  band: statuses.map((status) => statusColors[status].strong).join(),
  text: `×${count}`,
  pressing,
  sync: pending ? 'pending' : null,
});

// Its props are all plain values, so a pan or a new fix redraws no pin that stays in view.
const Pin = memo(function Pin({ id, lat, lng, label, onPress, ...face }) {
  return (
    <MapMarker
      point={{ lat, lng }}
      shape={PIN_SHAPE}
      label={label}
      layer={face.pressing ? 3 : 2}
      onPress={onPress && (() => onPress(id))}
    >
      <PinFace {...face} />
    </MapMarker>
  );
});

/** The pins in view. However many tickets there are, no more are drawn than fit side by side. */
export default function Pins({ tickets, view, onPressTicket, onPressGroup }) {
  const zoom = groupingZoom(view.zoom);
  const pinsIn = useMemo(() => groupPins(tickets, zoom), [tickets, zoom]);
  const pins = pinsIn(view);

  const latest = useRef();
  latest.current = (id) => {
    const { ticket, group } = pins.find((pin) => pin.ticket.id === id);
    if (group) onPressGroup(group.members(), view);
    else onPressTicket(ticket);
  };
  const press = useCallback((id) => latest.current(id), []);

  return pins.map(({ ticket, group }) => (
    <Pin
      key={ticket.id}
      id={ticket.id}
      lat={ticket.lat}
      lng={ticket.lng}
      onPress={(group ? onPressGroup : onPressTicket) && press}
      {...(group ? groupLook(group) : ticketLook(ticket))}
    />
  ));
}
