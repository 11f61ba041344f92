import { Lexer, type MarkedToken, type Token } from 'marked';
import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { Text } from '../../components';
import { fonts } from '../../theme';

const STRONG = { fontFamily: fonts.semibold };

/** Links keep only their words and images only their description. HTML is shown as the characters that it is. */
function inline(tokens: Token[]): ReactNode[] {
  return (tokens as MarkedToken[]).map((token, key) => {
    if (token.type === 'br' || token.type === 'space') return '\n';
    if (!('tokens' in token) || !token.tokens) return 'text' in token ? token.text : token.raw;
    return token.type === 'strong' ? (
      <NativeText key={key} style={STRONG}>
        {inline(token.tokens)}
      </NativeText>
    ) : (
      <Fragment key={key}>{inline(token.tokens)}</Fragment>
    );
  });
}

function block(token: MarkedToken, key: number): ReactNode {
  if (token.type === 'space' || token.type === 'hr' || token.type === 'def') return null;
  if (token.type === 'list') {
    return token.items.map((item, nth) => (
      <View key={`${key}.${nth}`} className="border-b border-border py-2.5">
        <Text>{inline(item.tokens)}</Text>
      </View>
    ));
  }
  return token.type === 'heading' ? (
    <Text key={key} role="heading" aria-level={2} variant="overline" tone="muted" className="mt-6">
      {inline(token.tokens)}
    </Text>
  ) : (
    <Text key={key} className="mt-2">
      {inline([token])}
    </Text>
  );
}

/** Markdown from an untrusted writer, drawn as text only: nothing in it can be followed, fetched or run. */
export function MarkdownText({ source }: { source: string }): ReactElement {
  const blocks = useMemo(() => Lexer.lex(source, { gfm: true, breaks: true }) as MarkedToken[], [source]);
  return <View className="mb-4">{blocks.map(block)}</View>;
}
