import { Text } from './text';

export function SectionLabel({ children, className }: { children: string; className?: string }) {
  return (
    <Text role="heading" variant="label" className={className}>
      {children}
    </Text>
  );
}
