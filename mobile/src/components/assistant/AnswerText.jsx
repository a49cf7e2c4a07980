import { memo, useMemo } from 'react';
import { Text } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { colors } from '@/styles/colors';

// Answers quote what other people wrote, so only these rules are on: no images, HTML or bare addresses.
const PARSER = MarkdownIt('zero').enable(['list', 'emphasis', 'escape', 'entity', 'link', 'newline', 'blockquote']);

const STYLES = {
  body: { color: colors.ink, fontSize: 16, lineHeight: 24, gap: 10 },
  paragraph: { marginTop: 0, marginBottom: 0 },
  textgroup: { flexShrink: 1 },
  bullet_list: { gap: 8 },
  ordered_list: { gap: 8 },
  bullet_list_icon: { marginLeft: 0, marginRight: 8, fontWeight: 'bold' },
  blockquote: { backgroundColor: colors.white, borderColor: colors.line, marginLeft: 0, paddingHorizontal: 12 },
  link: { color: colors.link, fontWeight: '600' },
};

/** A link works only if it is one of the answer's citations. */
function AnswerText({ answer: { text, citations }, onOpen }) {
  const rules = useMemo(
    () => ({
      link({ key, attributes: { href }, children: parts }, children) {
        const citation = citations.find(({ type, id }) => href === `${type}:${id}`);
        if (!citation)
          return (
            <Text key={key} style={STYLES.body}>
              {parts.map(({ content }) => content).join('')}
            </Text>
          );
        return (
          <Text key={key} role="link" style={STYLES.link} onPress={() => onOpen(citation)}>
            {children}
          </Text>
        );
      },
    }),
    [citations, onOpen],
  );
  return (
    <Markdown markdownit={PARSER} rules={rules} style={STYLES}>
      {text}
    </Markdown>
  );
}

export default memo(AnswerText);
