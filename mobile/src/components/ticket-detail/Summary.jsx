import { Text, View } from 'react-native';
import { issuePhotosOf } from '@domain/photo-rules';
import BeforeAndAfter from '@/components/photo/BeforeAndAfter';
import PhotoStrip from '@/components/photo/PhotoStrip';
import StateBadges from '@/components/ticket/StateBadges';
import Quote from './Quote';
import Section from './Section';

/** What the work is, and once it has come back, how it looks. */
export default function Summary({ ticket, nameOf }) {
  const hasComeBack = Boolean(ticket.completedAt);
  const completion = hasComeBack && ticket.events.findLast(({ action }) => action === 'complete');
  return (
    <Section>
      <StateBadges testID="ticket-state" ticket={ticket} />
      <Text selectable role="heading" aria-level={2} className="text-xl font-bold text-ink">
        {ticket.title}
      </Text>
      {hasComeBack && <BeforeAndAfter ticket={ticket} />}
      {Boolean(completion?.note) && <Quote author={nameOf(completion.actorId)} text={completion.note} />}
      {Boolean(ticket.description) && (
        <View>
          {hasComeBack && <Text className="text-sm text-muted">What was asked</Text>}
          <Text selectable className="text-base text-body">
            {ticket.description}
          </Text>
        </View>
      )}
      {!hasComeBack && <PhotoStrip lead ticket={ticket} photos={issuePhotosOf(ticket)} name="Before photo" />}
    </Section>
  );
}
