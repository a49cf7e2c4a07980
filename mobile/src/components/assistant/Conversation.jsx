import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { ActivityIndicator, ScrollView, Text, View } from 'react-native';
import Button from '@/components/controls/Button';
import Chip from '@/components/controls/Chip';
import Notice from '@/components/controls/Notice';
import { useProjectTickets } from '@/hooks/ticket/useTickets';
import { colors } from '@/styles/colors';
import AnswerCard from './AnswerCard';
import { suggestionsAfter } from './suggestions';

const MARGIN = 16;

function Exchange({ question, children, ...props }) {
  return (
    <View className="gap-3" {...props}>
      <View className="max-w-[85%] self-end rounded-3xl rounded-br-lg bg-ink px-4 py-3">
        <Text selectable className="text-base text-white">
          {question}
        </Text>
      </View>
      {children}
    </View>
  );
}

function Waiting() {
  return (
    <View role="status" className="flex-row items-center gap-3 self-start rounded-3xl rounded-tl-lg bg-white p-4">
      <ActivityIndicator aria-hidden color={colors.ink} />
      <Text className="text-base text-muted">Reading tickets and emails…</Text>
    </View>
  );
}

/** Brings each new exchange into view from its top, since an answer leads with what matters most. */
function useRevealLatest() {
  const scroller = useRef(null);
  const revealed = useRef(null);
  const onLayoutOf =
    (key) =>
    ({ nativeEvent: { layout } }) => {
      if (revealed.current === key || layout.height === 0) return;
      const animated = revealed.current !== null;
      revealed.current = key;
      setTimeout(() => scroller.current?.scrollTo({ y: layout.y - MARGIN, animated }));
    };
  return { scroller, onLayoutOf };
}

/** `assistant` is what useAssistant gives. */
export default function Conversation({ projectId, assistant: { history, unanswered, ask, retry }, canAsk }) {
  const navigation = useNavigation();
  const { scroller, onLayoutOf } = useRevealLatest();
  const rows = useProjectTickets(projectId).data;
  const tickets = useMemo(() => new Map(rows?.map((ticket) => [ticket.id, ticket])), [rows]);
  const exchanges = history.data ?? [];

  const open = useCallback(
    ({ type, id, quote }) =>
      type === 'ticket'
        ? navigation.navigate('TicketDetail', { ticketId: id })
        : navigation.navigate('EmailDetail', { projectId, emailId: id, quote: quote ?? undefined }),
    [navigation, projectId],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-6 p-4"
    >
      {history.hasNextPage && (
        <Button
          variant="secondary"
          label="Show earlier questions"
          busy={history.isFetchingNextPage}
          onPress={() => history.fetchNextPage()}
        />
      )}
      {exchanges.map(({ question, answer }, index) => (
        <Exchange
          key={answer.id}
          question={question}
          onLayout={index === exchanges.length - 1 ? onLayoutOf(answer.id) : undefined}
        >
          <AnswerCard
            answer={answer}
            tickets={tickets}
            onOpen={open}
            onShowOnMap={(ticketIds) => navigation.navigate('AnswerMap', { projectId, ticketIds })}
            onAskAgain={canAsk ? () => ask(question) : undefined}
          />
        </Exchange>
      ))}
      {unanswered && (
        <Exchange question={unanswered.question} onLayout={onLayoutOf(unanswered.failure ?? unanswered.question)}>
          {unanswered.failure ? (
            <Notice
              tone="danger"
              title="No answer came"
              text={unanswered.failure}
              action={canAsk && { label: 'Retry', onPress: retry }}
            />
          ) : (
            <Waiting />
          )}
        </Exchange>
      )}
      {canAsk && !unanswered && (
        <View className="flex-row flex-wrap justify-end gap-2">
          {suggestionsAfter(exchanges).map((question) => (
            <Chip key={question} role="button" label={question} onPress={() => ask(question)} />
          ))}
        </View>
      )}
    </ScrollView>
  );
}
