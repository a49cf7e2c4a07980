import { useRef } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { findPassage } from '@domain/email-text';
import { BODY_CUT, UNKNOWN_HOUR } from '@domain/inputs/email';
import Avatar from '@/components/controls/Avatar';
import Notice from '@/components/controls/Notice';
import { formatDay, formatMoment } from '@/utils/dates';
import { senderOf } from './senderOf';

const BODY = 'text-base leading-6 text-ink';
const ROOM_ABOVE_PASSAGE = 160;
const LONGEST_LEAD_IN = 300;

/** Only a block has a position to scroll to, so the passage gets one: from the start of its line, if that is near. */
function splitAt(body, { start, end }) {
  const lineStart = body.slice(0, start).lastIndexOf('\n') + 1;
  const blockStart = start - lineStart > LONGEST_LEAD_IN ? start : lineStart;
  return {
    above: body.slice(0, blockStart).replace(/\n$/, ' '),
    leadIn: body.slice(blockStart, start),
    marked: body.slice(start, end),
    rest: body.slice(end),
  };
}

const whenSent = (sentAt) => (sentAt.endsWith(UNKNOWN_HOUR) ? formatDay(sentAt.slice(0, 10)) : formatMoment(sentAt));

function Envelope({ email }) {
  const { subject, sentAt, importedAt } = email;
  const { name, address } = senderOf(email);
  return (
    <View className="mb-4 gap-3 border-b border-line pb-4">
      <Text selectable role="heading" aria-level={2} className="text-xl font-bold text-ink">
        {subject}
      </Text>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={44} />
        <View className="flex-1">
          <Text selectable className="text-base font-semibold text-ink">
            {name}
          </Text>
          {Boolean(address) && (
            <Text selectable className="text-sm text-muted">
              {address}
            </Text>
          )}
          <Text className="text-sm text-muted">
            {sentAt ? `Sent ${whenSent(sentAt)}` : `No date. Imported ${formatMoment(importedAt)}`}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** A whole email, opened at `quote` and with that highlighted. */
export default function EmailText({ email, quote }) {
  const scroller = useRef(null);
  const passage = quote && findPassage(email.body, quote);
  const { above, leadIn, marked, rest } = passage ? splitAt(email.body, passage) : { above: email.body };
  const reveal = ({ nativeEvent: { layout } }) =>
    scroller.current?.scrollTo({
      y: layout.y > 2 * ROOM_ABOVE_PASSAGE ? layout.y - ROOM_ABOVE_PASSAGE : 0,
      animated: false,
    });

  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerClassName="p-4">
      <Envelope email={email} />
      {Boolean(above) && (
        <Text selectable className={BODY}>
          {above}
        </Text>
      )}
      {Boolean(passage) && (
        <View onLayout={reveal}>
          <Text selectable className={BODY}>
            {leadIn}
            <Text testID="quoted-passage" className="bg-warning-pale font-semibold">
              {marked}
            </Text>
            {rest}
          </Text>
        </View>
      )}
      {email.truncated && (
        <View className="mt-4">
          <Notice tone="warning" title="This email was cut" text={BODY_CUT} />
        </View>
      )}
    </ScrollView>
  );
}
