import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type DialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks for confirmation in a sheet. */
export function Dialog({ cancelLabel = 'Cancel', ...props }: DialogProps) {
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <Text className="mb-2">{props.message}</Text>
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? 'danger' : 'primary'}
        onPress={props.onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={props.onCancel} />
    </Sheet>
  );
}
