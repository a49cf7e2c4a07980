import { useState } from 'react';
import { distanceBetween } from '@domain/geometry';
import Screen from '@/components/controls/Screen';
import ResumeChoice from './ResumeChoice';
import TicketForm from './TicketForm';

// A fix wanders this much while someone stands still.
const SAME_SPOT_M = 3;

const isSameSpot = (a, b) => Boolean(b) && distanceBetween(a, b) <= SAME_SPOT_M;

/** Opens the form with whatever was left unfinished, after asking if that was pinned somewhere else. */
export default function ResumingForm(props) {
  const { title, droppedAt, unfinished } = props;
  const [kept] = useState(unfinished.saved);
  const [start, setStart] = useState(() => {
    const isElsewhere = kept && droppedAt && ![kept.values, kept.droppedAt].some((spot) => isSameSpot(droppedAt, spot));
    return isElsewhere ? null : { restored: kept?.values };
  });
  if (start) return <TicketForm {...props} restored={start.restored} />;

  function startOver() {
    unfinished.discard();
    setStart({});
  }

  return (
    <Screen scroll white title={title}>
      <ResumeChoice
        title={kept.values.title}
        distance={distanceBetween(droppedAt, kept.values)}
        onResume={() => setStart({ restored: kept.values })}
        onMoveHere={() => setStart({ restored: { ...kept.values, ...droppedAt } })}
        onStartOver={startOver}
      />
    </Screen>
  );
}
