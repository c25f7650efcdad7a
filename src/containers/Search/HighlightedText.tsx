import { Text, type TextProps } from '../../components/Text';
import type { TextSegment } from '../../core/search/highlightText';
import { useTheme } from '../../hooks/useTheme';

interface HighlightedTextProps extends TextProps {
  segments: TextSegment[];
}

export function HighlightedText({ segments, ...props }: HighlightedTextProps) {
  const { colors } = useTheme();
  return (
    <Text {...props}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text
            key={index}
            variant={props.variant}
            style={{ backgroundColor: colors.accentBackground }}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
