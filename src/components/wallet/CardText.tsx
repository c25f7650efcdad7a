import { Text, type TextProps } from '../Text';

/** One line on a card face, which cannot grow with the text size. */
export function CardText(props: TextProps) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={1.2} {...props} />;
}
