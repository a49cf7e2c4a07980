import { useLinkTo } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { ticketPath } from '@domain/links';
import { usePersonalData } from '@/contexts/PersonalDataContext';
import { useSignal } from '@/hooks/useSignal';

export function useAlerts() {
  const { alerts, pushChannel } = usePersonalData();
  const { data: listed, isPending, error, refetch, fetchStatus } = useQuery(alerts.query);
  const arrivals = useSignal(alerts.arrivals);
  const readHere = useSignal(alerts.readHere);
  const data = useMemo(
    () =>
      listed?.map((alert) => (alert.seenAt || !readHere[alert.id] ? alert : { ...alert, seenAt: readHere[alert.id] })),
    [listed, readHere],
  );

  return {
    query: { data, isPending, error, refetch, fetchStatus },
    unread: data?.filter((alert) => !alert.seenAt).length ?? 0,
    arrivals,
    dismissArrivals: alerts.dismissArrivals,
    open: pushChannel.open,
    markTicketSeen: alerts.markTicketSeen,
    markAllSeen: alerts.markAllSeen,
  };
}

/** Follows the ticket's link when an alert is tapped. Call it once, inside the navigation container. */
export function useAlertLinks() {
  const { alerts, pushChannel } = usePersonalData();
  const linkTo = useLinkTo();
  useEffect(
    () =>
      pushChannel.onOpen(({ ticketId }) => {
        alerts.markTicketSeen(ticketId);
        linkTo(ticketPath(ticketId));
      }),
    [alerts, pushChannel, linkTo],
  );
}
