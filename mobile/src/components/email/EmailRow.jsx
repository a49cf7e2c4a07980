import { Pressable, Text, View } from 'react-native';
import Avatar from '@/components/controls/Avatar';
import { formatDay } from '@/utils/dates';
import { senderOf } from './senderOf';

export default function EmailRow({ email, onPress }) {
  const from = senderOf(email).name;
  return (
    <Pressable role="button" onPress={onPress} className="flex-row gap-3 bg-white p-4 active:bg-tint">
      <Avatar name={from} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-3">
          <Text numberOfLines={1} className="flex-1 text-sm text-muted">
            {from}
          </Text>
          <Text className="text-sm text-muted">{email.sentAt ? formatDay(email.sentAt) : 'No date'}</Text>
        </View>
        <Text numberOfLines={2} className="text-base font-bold text-ink">
          {email.subject}
        </Text>
        <Text numberOfLines={2} className="text-sm text-body">
          {email.preview}
        </Text>
      </View>
    </Pressable>
  );
}
