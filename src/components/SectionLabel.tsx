import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="section"
      color="textSecondary"
      className="px-1 pb-2 pt-1"
    >
      {children}
    </Text>
  );
}
