import type { ReactNode } from 'react';
import type { MessageComponentProps, MessageOptions } from 'react-native-flash-message';
import type { Action } from './banner';
import { startTransition, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

type Toast = MessageOptions & { action?: Action };

const DURATION_MS = 5000;
/** A toast this young was raised by whatever closed its sheet, and belongs on the screen below. */
const HANDOVER_MS = 1000;

/** A sheet covers the screen's toasts, so each has a host of its own and the topmost one shows them. */
const hosts: FlashMessage[] = [];
let latest: { toast: Toast; at: number } | undefined;

function show(toast: Toast): void {
  latest = { toast, at: Date.now() };
  // After whatever it reports on has been drawn.
  startTransition(() => hosts.at(-1)?.showMessage(toast));
}

export function showToast(message: string, action?: Action): void {
  show({ message, action });
}

export function showFailure(message: string): void {
  show({ message, type: 'danger' });
}

function ToastCard({ message }: MessageComponentProps): ReactNode {
  const { message: text, type, action } = message as Toast;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const act = (): void => {
    latest = undefined;
    hosts.at(-1)?.hideMessage();
    action?.onPress();
  };
  return (
    <View
      role="status"
      className="min-h-14 w-full max-w-md flex-row items-center gap-3 self-center rounded-2xl border border-outline bg-raised px-4 shadow-lg"
    >
      {type === 'danger' && <Icon name="alert-circle" tone="danger" />}
      <Text variant="detail" numberOfLines={4} className="my-2 flex-1">{text}</Text>
      {action && <Button shape="link" label={action.label} onPress={act} />}
    </View>
  );
}

/** On a screen it sits beside the floating button; over a sheet it goes under the title's row, clear of the keyboard. */
export function ToastHost({ over }: { over: 'screen' | 'sheet' }): ReactNode {
  const ref = useRef<FlashMessage>(null);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const host = ref.current;
    if (!host)
      return;
    hosts.at(-1)?.hideMessage();
    latest = undefined;
    hosts.push(host);
    return () => {
      hosts.splice(hosts.indexOf(host), 1);
      if (latest && Date.now() - latest.at < HANDOVER_MS)
        show(latest.toast);
    };
  }, []);
  const position = over === 'sheet' ? { top: insets.top + 100, left: 20, right: 20 } : { bottom: insets.bottom + 76, left: 20, right: 88 };
  return (
    <FlashMessage
      ref={ref}
      position={position}
      duration={DURATION_MS}
      animated={false}
      canRegisterAsDefault={false}
      MessageComponent={ToastCard}
    />
  );
}
