import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { OverlayProps } from './top-layer';
import BottomSheet, { BottomSheetView, useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { createContext, use, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { FormScroll } from './keyboard';
import { Overlay } from './overlay';
import { Text } from './text';
import { useIsWide } from './use-is-wide';

const OPENING_MS = 180;
/** With a title of one line, until it has been measured. */
const HANDLE_HEIGHT = 76;
/** So much of the screen stays in sight above the tallest sheet. */
const PEEK = 24;

const HandleContext = createContext<Pick<ViewProps, 'children' | 'onLayout'>>({});

type FrameProps = { tall: boolean; top: ReactNode; onClose: () => void; children: ReactNode };

function Surface({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-3xl border-t border-hairline bg-page" />;
}

/** The sheet is swiped by its grip and its title's row alike. */
function Handle(): ReactNode {
  const { children, onLayout } = use(HandleContext);
  return (
    <View onLayout={onLayout}>
      <View className="my-2.5 h-1 w-10 self-center rounded-full bg-outline" />
      {children}
    </View>
  );
}

function BottomFrame({ tall, top, onClose, children }: FrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const opening = useBottomSheetTimingConfigs({ duration: OPENING_MS });
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(useWindowDimensions().height);
  const [handleHeight, setHandleHeight] = useState(HANDLE_HEIGHT);
  const maxHeight = room - insets.top - PEEK - handleHeight;
  const afterSwipeDown = (): void => {
    onClose();
    // If it is still mounted by then, its owner is asking a question first.
    setTimeout(() => sheet.current?.expand(), OPENING_MS);
  };
  // Clipped, or a browser would scroll the frame to reach a focused field that is still sliding in, and leave it so.
  return (
    <View pointerEvents="box-none" className="flex-1 web:*:overflow-clip!" onLayout={event => setRoom(event.nativeEvent.layout.height)}>
      <HandleContext value={{ children: top, onLayout: event => setHandleHeight(event.nativeEvent.layout.height) }}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          animationConfigs={opening}
          backgroundComponent={Surface}
          handleComponent={Handle}
          onClose={afterSwipeDown}
        >
          <BottomSheetView style={{ maxHeight, height: tall ? maxHeight : undefined, paddingBottom: insets.bottom }}>{children}</BottomSheetView>
        </BottomSheet>
      </HandleContext>
    </View>
  );
}

function DialogFrame({ tall, top, children }: FrameProps): ReactNode {
  return (
    <View pointerEvents="box-none" className="flex-1 items-center justify-center p-8">
      <View className={`max-h-full w-full overflow-hidden rounded-3xl border border-hairline bg-page pt-4 shadow-2xl ${tall ? 'h-200 max-w-xl' : 'max-w-md'}`}>
        {top}
        {children}
      </View>
    </View>
  );
}

type Props = OverlayProps & {
  /** Replaces the title, which is otherwise the label. */
  header?: ReactNode;
  /** The main button, which stays in sight while the rest scrolls. */
  footer?: ReactNode;
  /** Takes the full height from the start, for content that grows and shrinks. */
  tall?: boolean;
};

/** Open for as long as it is mounted: a bottom sheet on a phone, a dialog on a wide screen. */
export function Sheet({ header, footer, tall = false, children, ...overlay }: Props): ReactNode {
  const { t } = useTranslation();
  const Frame = useIsWide() ? DialogFrame : BottomFrame;
  const Scroll = tall ? FormScroll : ScrollView;
  const top = (
    <View className="flex-row items-center gap-2 px-5 pb-2">
      {header ?? <Text role="heading" aria-level={2} variant="heading" numberOfLines={3} className="flex-1">{overlay.label}</Text>}
      <IconButton icon="close" label={t('common.close')} className="self-start" onPress={overlay.onClose} />
    </View>
  );
  return (
    <Overlay {...overlay}>
      <Frame tall={tall} top={top} onClose={overlay.onClose}>
        <Scroll keyboardShouldPersistTaps="handled">
          <View className={`px-5 pt-1 ${footer ? 'pb-1' : 'pb-5'}`}>{children}</View>
        </Scroll>
        {footer !== undefined && <View className="px-5 pt-3 pb-5">{footer}</View>}
      </Frame>
    </Overlay>
  );
}
