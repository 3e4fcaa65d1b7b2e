import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type Props = { title: string; text: string; onClose: () => void; children: ReactNode };

/** A question. Its children are the answers other than Cancel. */
export function ConfirmSheet({ title, text, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet label={title} onClose={onClose}>
      <View className="gap-3">
        <Text variant="prose" tone="muted" className="mb-1">{text}</Text>
        {children}
        <Button tone="ink" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
