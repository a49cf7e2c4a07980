import { memo, useMemo } from 'react';
import { Pressable, Text } from 'react-native';
import Markdown, { MarkdownIt, renderRules } from 'react-native-markdown-display';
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

const linksIn = (node) => (node.type === 'link' ? [node] : node.children.flatMap(linksIn));

/** A link works only if it is one of the answer's citations. */
function rulesFor(citations, onOpen) {
  const citationOf = ({ attributes: { href } }) => citations.find(({ type, id }) => href === `${type}:${id}`);
  return {
    link(node, children) {
      const citation = citationOf(node);
      if (!citation)
        return (
          <Text key={node.key} style={STYLES.body}>
            {node.children.map(({ content }) => content).join('')}
          </Text>
        );
      return (
        <Text key={node.key} role="link" style={STYLES.link} onPress={() => onOpen(citation)}>
          {children}
        </Text>
      );
    },

    // "#7" is too small for a glove, so a point that cites one source opens it wherever it is tapped.
    list_item(node, ...rest) {
      const item = renderRules.list_item(node, ...rest);
      const cited = linksIn(node).map(citationOf).filter(Boolean);
      if (cited.length !== 1) return item;
      return (
        <Pressable
          key={node.key}
          accessible={false}
          tabIndex={-1}
          className="active:opacity-50"
          onPress={() => onOpen(cited[0])}
        >
          {item}
        </Pressable>
      );
    },
  };
}

function AnswerText({ answer: { text, citations }, onOpen }) {
  const rules = useMemo(() => rulesFor(citations, onOpen), [citations, onOpen]);
  return (
    <Markdown markdownit={PARSER} rules={rules} style={STYLES}>
      {text}
    </Markdown>
  );
}

export default memo(AnswerText);
