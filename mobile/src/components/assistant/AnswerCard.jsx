import { Text, View } from 'react-native';
import { MODEL_PROBLEMS } from '@domain/answers';
import Notice from '@/components/controls/Notice';
import { formatMoment } from '@/utils/dates';
import AnswerText from './AnswerText';
import Sources from './Sources';

function bylineOf({ answeredBy, modelProblem }) {
  if (answeredBy === 'model') return 'Worded by a language model';
  return modelProblem ? 'Built-in answer' : 'From tickets and emails';
}

/** `onAskAgain` is left out while a question cannot be sent. */
export default function AnswerCard({ answer, onAskAgain, ...sources }) {
  const again = (label) => onAskAgain && { label, onPress: onAskAgain };
  if (answer.withdrawn) return <Notice text={answer.text} action={again('Ask again')} />;
  return (
    <View role="article" aria-label="Answer" className="overflow-hidden rounded-3xl rounded-tl-lg bg-white">
      <View className="gap-3 p-4">
        {Boolean(answer.modelProblem) && (
          <Notice
            tone="warning"
            text={`${MODEL_PROBLEMS[answer.modelProblem]} This is the built-in answer.`}
            action={again('Retry')}
          />
        )}
        <AnswerText answer={answer} onOpen={sources.onOpen} />
        <Text className="text-sm text-muted">
          {bylineOf(answer)} · {formatMoment(answer.at)}
        </Text>
      </View>
      <Sources answer={answer} {...sources} />
    </View>
  );
}
