import { parseRichText, type TextSpan } from '@iep/domain';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { styleEach, useInks } from './styles';
import { fontFamily, LARGEST_TEXT_SCALE, typeScale, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  /** Makes the text a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

const VARIANTS = styleEach(typeScale, (type) => ({
  ...type,
  fontFamily,
  fontVariant: ['tabular-nums'],
  minWidth: 0,
}));

export function Text({ variant = 'body', color = 'text', level, style, ...props }: TextProps) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[VARIANTS[variant], inks[color], style]}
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
