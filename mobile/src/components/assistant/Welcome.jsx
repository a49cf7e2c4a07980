import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { ScrollView, Text, View } from 'react-native';
import Group from '@/components/controls/Group';
import Row from '@/components/controls/Row';
import { colors } from '@/styles/colors';
import { SUGGESTIONS } from './suggestions';

/** Before the first question. */
export default function Welcome({ onAsk }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 p-4">
      <View className="gap-2 px-1 pt-3">
        <Text role="heading" aria-level={2} className="text-2xl font-bold text-ink">
          Skip the status meeting
        </Text>
        <Text className="text-base text-body">
          Ask about a trade, a lot, a contractor or a date. Answers come from this project&apos;s tickets and emails,
          and link to them.
        </Text>
      </View>
      <Group title="Try asking">
        {SUGGESTIONS.map((question) => (
          <Row
            key={question}
            title={question}
            trailing={Boolean(onAsk) && <ArrowUpRight size={20} color={colors.muted} />}
            onPress={onAsk && (() => onAsk(question))}
          />
        ))}
      </Group>
    </ScrollView>
  );
}
