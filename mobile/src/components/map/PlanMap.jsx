import { useMemo } from 'react';
import { useImageUri } from '@/hooks/photo/useImageUri';
import { useActivePlan, usePlans } from '@/hooks/plan/usePlans';
import { cornersOf } from '@/utils/mercator';
import FittedMap from './FittedMap';
import { PIN_SHAPE } from './mapLook';
import Pins from './Pins';
import PositionDot from './PositionDot';

const NO_TICKETS = [];
const PLAN_MARGIN = 8;

/**
 * A site plan with its pins and the blue dot, filling its parent. It draws the plan `planId`, or else the active one,
 * and fits the `focus` points, or else the plan. The other props, and the ref, are FittedMap's.
 */
export default function PlanMap({
  projectId,
  planId,
  tickets = NO_TICKETS,
  position,
  focus,
  interactive = false,
  onPressTicket,
  onPressGroup,
  ...map
}) {
  const activePlan = useActivePlan(projectId);
  const plan = usePlans(projectId).data?.find(({ id }) => id === planId) ?? activePlan;
  const uri = useImageUri({ url: plan?.overlayUrl });
  const overlay = useMemo(() => plan && uri && { uri, bounds: plan }, [plan, uri]);
  const points = focus ?? (plan ? cornersOf(plan) : tickets);

  return (
    <FittedMap
      {...map}
      interactive={interactive}
      focus={points.length || !position ? points : [position]}
      margin={plan && !focus ? PLAN_MARGIN : PIN_SHAPE.height}
      overlay={overlay}
      circle={position?.accuracy ? { lat: position.lat, lng: position.lng, radius: position.accuracy } : null}
    >
      {(view) => (
        <>
          <Pins tickets={tickets} view={view} onPressTicket={onPressTicket} onPressGroup={onPressGroup} />
          {position && <PositionDot position={position} />}
        </>
      )}
    </FittedMap>
  );
}
