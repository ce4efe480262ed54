import { EmptyState } from './empty-state';

type ErrorStateProps = { title: string; message?: string; onRetry: () => void };

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="warning"
      iconColor="warning"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
