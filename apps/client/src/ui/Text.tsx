import { parseRichText, type TextSpan } from '@iep/domain';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontFamily, typeScale, useColors, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  /** Makes the text a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'text', level, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        typeScale[variant],
        { fontFamily, fontVariant: ['tabular-nums'], color: colors[color], minWidth: 0 },
        style,
      ]}
    />
  );
}

/** A goal's or an objective's text, with its bold and italic. */
export const RichText = ({ markup, ...props }: TextProps & { markup: string }) => (
  <StyledText spans={parseRichText(markup)} {...props} />
);

export function StyledText({ spans, ...props }: TextProps & { spans: TextSpan[] }) {
  return (
    <Text {...props}>
      {spans.map(({ text, bold, italic }, index) => (
        <NativeText key={index} style={[bold && { fontWeight: '700' }, italic && { fontStyle: 'italic' }]}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}
