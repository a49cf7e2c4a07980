import { useState } from 'react';
import { View } from 'react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import Avatar from '@/components/controls/Avatar';
import Button from '@/components/controls/Button';
import Notice from '@/components/controls/Notice';
import QueryState from '@/components/controls/QueryState';
import Row from '@/components/controls/Row';
import Sheet from '@/components/controls/Sheet';
import { useContractors } from '@/hooks/project/usePeople';
import { colors } from '@/styles/colors';

function Choices({ ticket, contractors, busy, onChoose }) {
  const [chosenId, setChosenId] = useState(null);
  const chosen = contractors.find(({ id }) => id === chosenId);
  if (contractors.length === 0) return <Notice text="This project has no contractors. A manager can invite one." />;
  return (
    <>
      <View role="radiogroup" aria-label="Contractor" className="-mx-4">
        {contractors.map(({ id, displayName }) => (
          <Row
            key={id}
            role="radio"
            aria-checked={id === chosenId}
            leading={<Avatar name={displayName} size={40} />}
            title={displayName}
            detail={ticket.status === 'declined' && id === ticket.assigneeId && 'Declined this ticket'}
            trailing={
              id === chosenId ? <CircleCheck size={24} color={colors.ink} /> : <Circle size={24} color={colors.edge} />
            }
            onPress={() => setChosenId(id)}
          />
        ))}
      </View>
      <Button
        label={chosen ? `Send to ${chosen.displayName}` : 'Choose a contractor'}
        disabled={!chosen}
        busy={busy}
        onPress={() => onChoose(chosen.id)}
      />
    </>
  );
}

export default function ContractorSheet({ onClose, ...props }) {
  const query = useContractors(props.ticket.projectId);
  return (
    <Sheet visible title="Who should do it?" onClose={onClose}>
      <QueryState query={query}>{(contractors) => <Choices contractors={contractors} {...props} />}</QueryState>
    </Sheet>
  );
}
