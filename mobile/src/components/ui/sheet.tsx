import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import type { OverlayProps } from './overlay';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Overlay } from './overlay';
import { Text } from './text';
import { useIsWide } from './use-is-wide';

type Props = OverlayProps & {
  /** Replaces the title, which is otherwise the label. */
  header?: ReactNode;
  /** Takes the full height from the start, for content that grows and shrinks. */
  tall?: boolean;
};

const OPENING = { duration: 180 };
const FULL_HEIGHT = ['100%'];

function Surface({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-3xl border-t border-hairline bg-page" />;
}

function Handle(): ReactNode {
  return <View className="items-center py-2.5"><View className="h-1 w-10 rounded-full bg-outline" /></View>;
}

/** Open for as long as it is mounted: a bottom sheet on a phone, a dialog on a wide screen. */
export function Sheet({ header, tall = false, children, ...overlay }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const sheet = useRef<BottomSheet>(null);
  const afterSwipeDown = (): void => {
    overlay.onClose();
    // If it is still mounted by then, its owner is asking a question first.
    setTimeout(() => sheet.current?.expand(), OPENING.duration);
  };
  const content = (
    <View className="px-5 wide:pt-4" style={{ paddingBottom: insets.bottom + 20 }}>
      <View className="mb-3 flex-row items-center gap-2">
        {header ?? <Text role="heading" aria-level={2} variant="heading" className="flex-1">{overlay.label}</Text>}
        <IconButton icon="close" label={t('common.close')} className="self-start" onPress={overlay.onClose} />
      </View>
      {children}
    </View>
  );

  return (
    <Overlay {...overlay}>
      {isWide ? (
        <View pointerEvents="box-none" className="flex-1 items-center justify-center p-8">
          <View className={`max-h-full w-full max-w-lg overflow-hidden rounded-3xl border border-hairline bg-page shadow-2xl ${tall ? 'h-190' : ''}`}>
            <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView>
          </View>
        </View>
      ) : (
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableDynamicSizing={!tall}
          snapPoints={tall ? FULL_HEIGHT : undefined}
          topInset={insets.top + 24}
          animationConfigs={OPENING}
          backgroundComponent={Surface}
          handleComponent={Handle}
          onClose={afterSwipeDown}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
        </BottomSheet>
      )}
    </Overlay>
  );
}
