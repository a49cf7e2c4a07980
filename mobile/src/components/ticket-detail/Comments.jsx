import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { commentInput } from '@domain/inputs/ticket';
import Avatar from '@/components/controls/Avatar';
import Button from '@/components/controls/Button';
import NoteSheet from '@/components/ticket/NoteSheet';
import { useTicketWrites } from '@/hooks/ticket/useTicketWrites';
import { counted } from '@/utils/counted';
import EntryTime from './EntryTime';
import Quote from './Quote';
import Section from './Section';

export default function Comments({ ticket, nameOf, readOnly }) {
  const { comment } = useTicketWrites();
  const [isWriting, setIsWriting] = useState(false);
  const unloaded = ticket.commentCount - ticket.comments.length;
  if (readOnly && !ticket.commentCount && ticket.comments.length === 0) return null;

  async function post({ text }, id) {
    await comment(ticket, text, id);
    setIsWriting(false);
  }

  return (
    <Section title="Comments">
      {ticket.comments.map((entry) => (
        <View key={entry.id} className="flex-row gap-3">
          <Avatar name={nameOf(entry.authorId)} size={32} />
          <View className="flex-1 gap-1">
            <Quote author={nameOf(entry.authorId)} text={entry.text} />
            <EntryTime entry={entry} />
          </View>
        </View>
      ))}
      {unloaded > 0 && <Text className="text-sm text-muted">{counted(unloaded, 'comment')} not loaded yet</Text>}
      {!readOnly && (
        <Button variant="secondary" icon={MessageCircle} label="Add a comment" onPress={() => setIsWriting(true)} />
      )}
      {isWriting && (
        <NoteSheet
          title="Add a comment"
          keepAs={`comment:${ticket.id}`}
          sentIds={ticket.comments.map(({ id }) => id)}
          schema={commentInput}
          field={{ name: 'text', label: 'Comment', hint: 'Everyone who can see this ticket can read it.' }}
          submit={{ label: 'Post' }}
          onSubmit={post}
          onClose={() => setIsWriting(false)}
        />
      )}
    </Section>
  );
}
