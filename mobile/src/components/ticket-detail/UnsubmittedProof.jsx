import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Notice from '@/components/controls/Notice';
import { useKeptCompletion } from '@/hooks/ticket/useKeptCompletion';
import { counted } from '@/utils/counted';

/** Leads back to photos that were taken and left behind, even on a ticket that can no longer be completed. */
export default function UnsubmittedProof({ ticket }) {
  const navigation = useNavigation();
  const { photos } = useKeptCompletion(ticket).values;
  if (photos.length === 0) return null;
  return (
    <Notice
      icon={Camera}
      text={`You have ${counted(photos.length, 'photo')} not submitted yet.`}
      action={{ label: 'Open', onPress: () => navigation.navigate('CompleteTicket', { ticketId: ticket.id }) }}
    />
  );
}
